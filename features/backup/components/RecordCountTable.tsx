import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { COUNTED_ENTITY_NAMES, type RecordCounts } from '@/shared/domain/backup/backupFormat';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

const ENTITY_LABELS: Record<keyof RecordCounts, string> = {
  Task: 'Tasks',
  DayFocus: 'Days with a focus',
  LifeArea: 'Life areas',
  Run: 'Runs',
  ExerciseEntry: 'Training entries',
  MeditationSession: 'Meditation sessions',
  MantraRead: 'Mantra reads',
  Note: 'Notes',
  Mission: 'Mission',
  Mantra: 'Mantra',
  DeletedRecord: 'Recently deleted',
};

/** These have one record or none. */
const SINGLE_ENTITY_NAMES: readonly (keyof RecordCounts)[] = ['Mission', 'Mantra'];

function formatPresence(count: number): string {
  return count > 0 ? 'Yes' : 'No';
}

interface RecordCountTableProps {
  /** The last column is emphasized. */
  columns: readonly { heading: string; counts: RecordCounts }[];
}

export function RecordCountTable({ columns }: RecordCountTableProps) {
  const { formatNumber } = useLocalContext().formatter;

  function renderRow(entityName: keyof RecordCounts) {
    const label = ENTITY_LABELS[entityName];
    const formatCell = ({ [entityName]: count }: RecordCounts) =>
      SINGLE_ENTITY_NAMES.includes(entityName) ? formatPresence(count) : formatNumber(count);
    const cellLabels = columns.map(({ heading, counts }) => `${heading} ${formatCell(counts)}`);
    return (
      <View
        key={entityName}
        accessible
        role="group"
        aria-label={[label, ...cellLabels].join(', ')}
        style={styles.row}
      >
        <Text variant="detail" style={styles.label}>
          {label}
        </Text>
        {columns.map(({ heading, counts }, index) => (
          <Text
            key={heading}
            variant={index === columns.length - 1 ? 'label' : 'detail'}
            color={index === columns.length - 1 ? 'text' : 'textSecondary'}
            isTabular
            style={styles.cell}
          >
            {formatCell(counts)}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <Text variant="small" color="textSecondary" style={styles.label}>
          Records
        </Text>
        {columns.map(({ heading }) => (
          <Text key={heading} variant="small" color="textSecondary" style={styles.cell}>
            {heading}
          </Text>
        ))}
      </View>
      {COUNTED_ENTITY_NAMES.map(renderRow)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm + 2,
  },
  label: { flex: 2.2 },
  cell: { flex: 1, textAlign: 'right' },
});
