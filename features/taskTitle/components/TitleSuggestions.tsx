import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { isDeepEqual } from '@/shared/utils/structuralSharing';

import { applyTitleDetails, type TitleFields } from '../applyTitleDetails';
import type { NamedRecord } from '../matchTags';
import { listDetailKinds, parseTaskTitle, type DetailKind } from '../parseTaskTitle';
import { DetailChips } from './DetailChips';

interface TitleSuggestionsProps {
  /** The form's values. */
  values: TitleFields;
  lifeAreas: readonly NamedRecord[];
  categories: readonly NamedRecord[];
  onChange: (changes: Partial<TitleFields>) => void;
}

interface Selection {
  /** The form's values before any of `kinds` was applied. */
  typedValues: TitleFields;
  kinds: DetailKind[];
  /** The title that `kinds` left. */
  title: string;
}

/** What the editor's title says about its task. The form changes only when the user taps a chip. */
export function TitleSuggestions({
  values,
  lifeAreas,
  categories,
  onChange,
}: TitleSuggestionsProps) {
  const { today } = useLocalContext();
  const [lastSelection, setLastSelection] = useState<Selection>();
  // Typing in the title ends a selection, and its details stay in the form.
  const selection =
    lastSelection?.title === values.title && lastSelection.kinds.length > 0
      ? lastSelection
      : { typedValues: values, kinds: [] as DetailKind[] };
  const { typedValues } = selection;
  const context = { today, lifeAreas, categories };
  const parsedTitle = parseTaskTitle(typedValues.title, context);
  const getFields = (kinds: DetailKind[]) =>
    applyTitleDetails(parsedTitle, kinds, typedValues.dueDate ?? today);
  // An activity's name stays in the title, so a task that has one is offered only a length.
  const isActivityKnown = typedValues.activity && parsedTitle.details.activity?.text === '';
  // A repeating task needs a date, so it is not offered Someday.
  const isDateRejected = typedValues.repeat && parsedTitle.details.dueDate?.value === null;
  const kinds = listDetailKinds(parsedTitle.details).filter(
    (kind) => !(kind === 'activity' && isActivityKnown) && !(kind === 'dueDate' && isDateRejected),
  );

  function selectKinds(nextKinds: DetailKind[]) {
    const previousFields = getFields(selection.kinds);
    const nextFields = getFields(nextKinds);
    const nextValues = { ...typedValues, ...nextFields };
    const changedNames = (Object.keys(nextValues) as (keyof TitleFields)[]).filter(
      (name) => !isDeepEqual(previousFields[name], nextFields[name]),
    );
    setLastSelection({ typedValues, kinds: nextKinds, title: nextFields.title });
    onChange(Object.fromEntries(changedNames.map((name) => [name, nextValues[name]])));
  }

  function toggleKind(kind: DetailKind) {
    const otherKinds = selection.kinds.filter((other) => other !== kind);
    selectKinds(selection.kinds.includes(kind) ? otherKinds : [...otherKinds, kind]);
  }

  if (kinds.length === 0 && parsedTitle.newLifeAreaName === undefined) {
    return null;
  }
  return (
    <View style={styles.chips}>
      <DetailChips
        kinds={kinds}
        appliedKinds={selection.kinds}
        fields={getFields(kinds)}
        context={context}
        newLifeAreaName={parsedTitle.newLifeAreaName}
        onPress={toggleKind}
      />
      {kinds.length - selection.kinds.length > 1 && (
        <Button label="Apply all" variant="plain" onPress={() => selectKinds(kinds)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.xs },
});
