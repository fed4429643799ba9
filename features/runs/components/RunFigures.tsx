import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/shared/components/Figure';
import type { Run, RunTotals } from '@/shared/domain/runs/run';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { useRunFigures } from '../hooks/useRunFigures';
import { getClimbFigure } from '../runText';
import { FigureGrid, type GridFigure } from './FigureGrid';

interface RunFiguresProps {
  run: RunTotals & Partial<Pick<Run, 'elevationGainMeters' | 'averageHeartRateBpm'>>;
  /** A control beside the distance. */
  children?: ReactNode;
}

export function RunFigures({ run, children }: RunFiguresProps) {
  const { formatter } = useLocalContext();
  const { distance, duration, pace, units } = useRunFigures(run);
  const { elevationGainMeters = null, averageHeartRateBpm = null } = run;
  const figures: (GridFigure | false)[] = [
    { label: 'Moving time', value: duration },
    { label: 'Average pace', value: pace, unit: `/${units}` },
    elevationGainMeters !== null && getClimbFigure(elevationGainMeters, units, formatter),
    averageHeartRateBpm !== null && {
      label: 'Heart rate',
      value: formatter.formatNumber(averageHeartRateBpm),
      unit: 'bpm',
    },
  ];
  return (
    <View>
      <View style={styles.row}>
        <Figure variant="figure" value={distance} unit={units} style={styles.distance} />
        {children}
      </View>
      <FigureGrid figures={figures.filter((figure) => figure !== false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  distance: { flex: 1 },
});
