import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExclusiveWrite, useServices } from '@/features/core';
import { formatDateInSentence } from '@/features/planner';
import { applyTaskDecision, type TaskDecision } from '@/repositories/review/taskDecisions';
import { Button } from '@/shared/components/Button';
import { Icon, type IconName } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { DateRange } from '@/shared/domain/localDate';
import { formatDueDate } from '@/shared/domain/planner/labels';
import type { TaskListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { getPostponedDate } from '../../weekAhead';

const DECISION_ICONS: Record<TaskDecision['kind'], IconName> = {
  move: 'corner-down-right',
  complete: 'check',
  delete: 'trash-2',
};

/** Applies a decision to one task with one tap. The row keeps its position, and then offers Undo. */
export function UnfinishedTaskRow({
  task,
  weekAhead,
}: {
  task: TaskListItem;
  weekAhead: DateRange;
}) {
  const services = useServices();
  const { today, formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();
  const [outcome, setOutcome] = useState<{ decision: TaskDecision; undo: () => Promise<void> }>();
  const { id, title, dueDate, lifeArea } = task;
  const weekLabel = weekAhead.startDate > today ? 'Next week' : 'This week';

  function applyDecision(decision: TaskDecision) {
    void runExclusiveWrite(async () => {
      setOutcome({ decision, undo: await applyTaskDecision(services, id, decision) });
      services.adapters.haptics.playFeedback('light');
    });
  }

  function undoDecision() {
    void runExclusiveWrite(async () => {
      await outcome?.undo();
      setOutcome(undefined);
    });
  }

  function describeDecision(decision: TaskDecision) {
    return decision.kind === 'move'
      ? `Moved to ${formatDateInSentence(decision.dueDate, formatter)}`
      : { complete: 'Done', delete: 'Deleted' }[decision.kind];
  }

  return (
    <View style={styles.row}>
      <View>
        <Text variant="bodyStrong" color={outcome ? 'textSecondary' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {[formatDueDate(dueDate, formatter), lifeArea?.name].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {outcome ? (
        <View style={styles.actions}>
          <Icon name={DECISION_ICONS[outcome.decision.kind]} size={16} color="accentText" />
          <Text role="status" variant="label" color="accentText" style={styles.outcome}>
            {describeDecision(outcome.decision)}
          </Text>
          <Button
            label="Undo"
            accessibilityLabel={`Undo: ${title}`}
            variant="neutral"
            onPress={undoDecision}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button
            label={weekLabel}
            accessibilityLabel={`${weekLabel}: ${title}`}
            variant="tonal"
            onPress={() =>
              applyDecision({
                kind: 'move',
                dueDate: getPostponedDate(dueDate ?? today, weekAhead, today),
              })
            }
            style={styles.button}
          />
          <Button
            label="Someday"
            accessibilityLabel={`Someday: ${title}`}
            variant="neutral"
            onPress={() => applyDecision({ kind: 'move', dueDate: null })}
            style={styles.button}
          />
          <IconButton
            icon="check"
            accessibilityLabel={`Done: ${title}`}
            onPress={() => applyDecision({ kind: 'complete' })}
          />
          <IconButton
            icon="trash-2"
            accessibilityLabel={`Delete: ${title}`}
            onPress={() => applyDecision({ kind: 'delete' })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  actions: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  outcome: { flex: 1 },
});
