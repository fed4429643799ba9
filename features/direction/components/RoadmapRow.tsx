import { View } from 'react-native';

import type { AccessibilityAction } from '@/shared/components/accessibilityActions';
import { getSortableButtonProps } from '@/shared/components/SortableList';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { Touchable } from '@/shared/components/Touchable';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { formatWeekProgress } from '../formatWeekProgress';
import { WeekProgressBar } from './WeekProgressBar';

interface RoadmapRowProps {
  area: LifeAreaProgress;
  moveActions: readonly AccessibilityAction[];
}

export function RoadmapRow({ area, moveActions }: RoadmapRowProps) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const progressText = formatWeekProgress(area, formatter);
  return (
    <Touchable
      accessibilityLabel={[area.name, area.description, progressText].filter(Boolean).join(', ')}
      {...getSortableButtonProps(moveActions)}
      onPress={() => navigation.navigate('LifeArea', { lifeAreaId: area.id })}
      style={styles.row}
    >
      <Tile name={area.name} color={area.color} size={TARGET_SIZE} />
      <View style={styles.content}>
        <View style={styles.firstLine}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {area.name}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {progressText}
          </Text>
        </View>
        {area.description !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {area.description}
          </Text>
        )}
        <View aria-hidden style={styles.bar}>
          <WeekProgressBar area={area} height={4} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md + 2,
    // Opaque, so that a dragged row covers the rows beneath it.
    backgroundColor: colors.background,
  },
  content: { flex: 1 },
  // The progress text wraps below a long name, or when the text size is large.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bar: { marginTop: SPACING.sm },
}));
