import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import type { TrainingTotals } from '@/shared/domain/training/trainingTotals';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { ColorDot } from './ColorDot';

const NO_BREAK_SPACE = '\u00A0';

export function TrainingLegend({ totals }: { totals: TrainingTotals }) {
  const { formatter } = useLocalContext();
  return (
    <View style={styles.legend}>
      {totals.categories.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {`No entries in this ${totals.period}.`}
        </Text>
      )}
      {totals.categories.map(({ id, name, color, minutes, count }) => {
        const countText = count > 0 ? ` · ${formatter.formatCount(count, 'rep')}` : '';
        const totalText = `${formatter.formatNumber(minutes)} min${countText}`;
        return (
          <View key={id} style={styles.item}>
            <ColorDot color={color} />
            <Text variant="caption" color="textSecondary" style={styles.label}>
              <Text variant="caption" weight="medium">
                {name}
              </Text>
              {` ${totalText.replaceAll(' ', NO_BREAK_SPACE)}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    marginTop: SPACING.md,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
