import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Figure } from '@/shared/components/Figure';
import { SPACING } from '@/shared/constants/layout';

/** The width, at the default text size, that a row of more than two figures needs. */
const MIN_ROW_WIDTH = 375;

export interface GridFigure {
  label: string;
  value: string;
  unit?: string;
}

/** Up to four figures in one row, or in two columns where a row would not fit. */
export function FigureGrid({ figures }: { figures: readonly GridFigure[] }) {
  const { width, fontScale } = useWindowDimensions();
  const isOneRow = figures.length > 2 && width / fontScale >= MIN_ROW_WIDTH;
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <Figure
          key={figure.label}
          {...figure}
          variant={figures.length > 2 ? 'heading' : 'title'}
          style={isOneRow ? styles.rowCell : styles.columnCell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  rowCell: { flexGrow: 1, paddingRight: SPACING.xs },
  columnCell: { width: '50%' },
});
