import { View } from 'react-native';

import type { RankedEffort } from '@/repositories/runs/personalBests';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { getBestDistance } from '@/shared/domain/runs/efforts';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface EffortListProps {
  efforts: readonly RankedEffort[];
  /** True if the user left the run out of the personal bests. */
  isExcluded: boolean;
}

/** The fastest stretch of each personal best distance within one run. */
export function EffortList({ efforts, isExcluded }: EffortListProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader title="Fastest stretches">
        {isExcluded && (
          <Text variant="caption" color="textSecondary">
            Left out of bests
          </Text>
        )}
      </SectionHeader>
      {efforts.map(({ distanceMeters, seconds, isBest }, index) => (
        <View key={distanceMeters}>
          {index > 0 && <Divider />}
          <View accessible style={styles.row}>
            <View style={styles.name}>
              <Text weight="medium">{getBestDistance(distanceMeters).name}</Text>
              {isBest && (
                <View style={styles.badge}>
                  <Icon name="award" size={12} color="accentText" />
                  <Text variant="small" color="accentText">
                    Personal best
                  </Text>
                </View>
              )}
            </View>
            <Text variant="bodyStrong" isTabular>
              {formatDuration(seconds)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { marginTop: SPACING.sm },
  row: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
    borderRadius: RADII.chip,
    backgroundColor: colors.accentSurface,
  },
}));
