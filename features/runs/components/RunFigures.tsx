import { StyleSheet, View } from 'react-native';

import { Figure } from '@/shared/components/Figure';
import { SPACING } from '@/shared/constants/layout';
import type { RunTotals } from '@/shared/domain/runs/run';

import { useRunFigures } from '../hooks/useRunFigures';

export function RunFigures({ run }: { run: RunTotals }) {
  const { distance, duration, pace, units } = useRunFigures(run);
  return (
    <View style={styles.figures}>
      <Figure variant="figure" value={distance} unit={units} />
      <View style={styles.row}>
        <Figure value={duration} label="Moving time" style={styles.column} />
        <Figure value={pace} unit={`/${units}`} label="Average pace" style={styles.column} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
});
