import { View } from 'react-native';

import { Figure } from '@/shared/components/Figure';
import type { Run, RunTotals } from '@/shared/domain/runs/run';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { useRunFigures } from '../hooks/useRunFigures';
import { getClimbFigure } from '../runText';
import { FigureGrid, type GridFigure } from './FigureGrid';

interface RunFiguresProps {
  run: RunTotals & Partial<Pick<Run, 'elevationGainMeters' | 'averageHeartRateBpm'>>;
}

export function RunFigures({ run }: RunFiguresProps) {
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
      <Figure variant="figure" value={distance} unit={units} />
      <FigureGrid figures={figures.filter((figure) => figure !== false)} />
    </View>
  );
}
