import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { HighlightedText } from '@/shared/components/HighlightedText';
import type { IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { Touchable } from '@/shared/components/Touchable';
import { ACTIVITY_STYLES } from '@/shared/constants/activityStyles';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import type { SearchKind, SearchResult } from '@/shared/domain/search/searchResult';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { describeResult } from '../describeResult';

const TILES: Record<SearchKind, { icon: IconName; color: string }> = {
  task: ACTIVITY_STYLES.task,
  series: { icon: 'repeat', color: PALETTE.green.light },
  focus: { icon: 'target', color: PALETTE.violet.light },
  note: ACTIVITY_STYLES.note,
  run: ACTIVITY_STYLES.run,
  entry: ACTIVITY_STYLES.training,
  session: ACTIVITY_STYLES.meditation,
};

export function ResultRow({ result, terms }: { result: SearchResult; terms: readonly string[] }) {
  const navigation = useStackNavigation();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { kind, id } = result;
  const { headline, facts, matchingLine } = describeResult(result, terms, units, formatter);
  const openers: Record<SearchKind, () => void> = {
    task: () => navigation.navigate('TaskEditor', { taskId: id }),
    series: () => navigation.navigate('Series', { seriesId: id }),
    focus: () => navigation.navigate('Day', { date: id }),
    note: () => navigation.navigate('NoteEditor', { noteId: id }),
    run: () => navigation.navigate('RunDetail', { runId: id }),
    entry: () => navigation.navigate('ExerciseEntryEditor', { entryId: id }),
    session: () => navigation.navigate('MeditationSessionEditor', { sessionId: id }),
  };
  return (
    <Touchable
      accessibilityLabel={[headline, facts, matchingLine].filter(Boolean).join(', ')}
      onPress={openers[kind]}
      style={styles.row}
    >
      <Tile {...TILES[kind]} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          <HighlightedText text={headline} terms={terms} />
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {facts}
          {matchingLine !== null && ' · '}
          {matchingLine !== null && <HighlightedText text={matchingLine} terms={terms} />}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
