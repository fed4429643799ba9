import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { describeRepeat } from '@/shared/domain/planner/labels';
import { repeatSchema } from '@/shared/domain/planner/repeat';
import { previewSchedule } from '@/shared/domain/planner/schedulePreview';
import type { EditorSubject, TaskFormValues } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { isDeepEqual } from '@/shared/utils/structuralSharing';

import { formatDateInSentence } from '../../formatDateInSentence';

interface SchedulePreviewProps {
  control: Control<TaskFormValues>;
  subject: EditorSubject | null;
}

/** The next dates that saving would give, the series' end date, and a link to its page. */
export function SchedulePreview({ control, subject }: SchedulePreviewProps) {
  const navigation = useStackNavigation();
  const { today, formatter } = useLocalContext();
  const [dueDate, repeat] = useWatch({ control, name: ['dueDate', 'repeat'] });
  const { value: isEndDateRemoved, onChange: setIsEndDateRemoved } = useController({
    control,
    name: 'isEndDateRemoved',
  }).field;
  const result = v.safeParse(repeatSchema, repeat);
  if (!result.success) {
    return null;
  }
  const input = { dueDate, repeat: result.output, isEndDateRemoved };
  const preview = previewSchedule(subject, input, today);
  const linkedSeries = subject?.task ? subject.series : null;
  const hasEndRow = preview.endDate !== null || isEndDateRemoved;
  const dateTexts = preview.dates.map((date) => formatDateInSentence(date, formatter));
  return (
    <View style={styles.preview}>
      <View aria-live="polite" collapsable={false}>
        {!isDeepEqual(preview.repeat, input.repeat) && (
          <Text variant="caption" color="textSecondary">
            {`All future: ${describeRepeat(preview.repeat, formatter)}`}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {dateTexts.length > 0 ? `Next: ${dateTexts.join(' · ')}` : 'No more dates'}
        </Text>
      </View>
      {(hasEndRow || linkedSeries) && (
        <RowGroup>
          {hasEndRow && (
            <ListRow
              title="Ends"
              subtitle={
                preview.endDate ? formatter.formatRelativeDate(preview.endDate, 'short') : 'Never'
              }
              leading={<Tile icon="flag" color={PALETTE.amber.light} />}
              trailing={
                <Button
                  label={isEndDateRemoved ? 'Undo' : 'Remove'}
                  accessibilityLabel={isEndDateRemoved ? 'Keep end date' : 'Remove end date'}
                  variant="plain"
                  onPress={() => setIsEndDateRemoved(!isEndDateRemoved)}
                  style={styles.endButton}
                />
              }
            />
          )}
          {linkedSeries && (
            <ListRow
              title="Streak and breaks"
              leading={<Tile icon="trending-up" color={PALETTE.green.light} />}
              // A break can remove the occurrence, so its editor must not stay open below the page.
              onPress={() => navigation.replace('Series', { seriesId: linkedSeries.id })}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.xl, marginTop: -SPACING.sm },
  endButton: { marginRight: -SPACING.md },
});
