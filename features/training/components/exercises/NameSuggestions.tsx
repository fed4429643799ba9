import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { SPACING } from '@/shared/constants/layout';
import { toSearchText } from '@/shared/domain/notes/searchText';
import type { Exercise } from '@/shared/domain/training/exercise';

const MAX_SUGGESTION_COUNT = 6;

interface NameSuggestionsProps {
  text: string;
  /** Most recent first. */
  exercises: readonly Exercise[];
  onSelect: (exercise: Exercise) => void;
}

/** The earlier exercises whose name contains the typed `text`. */
export function NameSuggestions({ text, exercises, onSelect }: NameSuggestionsProps) {
  const searchText = toSearchText(text.trim());
  const suggestions = exercises
    .filter(({ name }) => toSearchText(name).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    suggestions.length > 0 && (
      <View style={styles.suggestions}>
        {suggestions.map((exercise) => (
          <Button
            key={exercise.name}
            label={exercise.name}
            accessibilityLabel={`Use ${exercise.name}`}
            variant="tonal"
            onPress={() => onSelect(exercise)}
            style={styles.suggestion}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  suggestion: { maxWidth: '100%' },
});
