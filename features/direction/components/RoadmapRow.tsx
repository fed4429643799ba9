import { View } from 'react-native';

import type { AccessibilityAction } from '@/shared/components/accessibilityActions';
import { getSortableButtonProps } from '@/shared/components/SortableList';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { SPACING } from '@/shared/constants/layout';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { formatDoneCount, formatWeekProgress } from '../formatWeekProgress';
import { AreaRing } from './AreaRing';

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
      <AreaRing area={area} size={52} />
      <View style={styles.content}>
        <Text variant="subheading" numberOfLines={2}>
          {area.name}
        </Text>
        {area.description !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {area.description}
          </Text>
        )}
      </View>
      <View style={styles.progress}>
        <Text
          variant={area.totalCount > 0 ? 'bodyStrong' : 'caption'}
          color={area.totalCount > 0 ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
          isTabular
        >
          {formatDoneCount(area, formatter)}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          this week
        </Text>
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
  progress: { alignItems: 'flex-end' },
}));
