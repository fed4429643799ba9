import { ScrollView, View } from 'react-native';

import type { PersonalBest } from '@/repositories/runs/personalBests';
import { Icon } from '@/shared/components/Icon';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { getBestDistance } from '@/shared/domain/runs/efforts';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** One tile per personal best, which opens the run that set it. */
export function PersonalBestStrip({ bests }: { bests: readonly PersonalBest[] }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();

  function renderBest({ distanceMeters, seconds, date, runId }: PersonalBest) {
    const name = getBestDistance(distanceMeters).name;
    const dateText = formatter.formatDate(date, 'dayMonthShort');
    return (
      <Touchable
        key={distanceMeters}
        accessibilityLabel={`Best ${name}, ${formatDuration(seconds)}, ${dateText}`}
        onPress={() => navigation.navigate('RunDetail', { runId })}
        style={styles.tile}
      >
        <View style={styles.name}>
          <Icon name="award" size={13} color="accentText" />
          <Text variant="small" weight="semibold" color="accentText">
            {name}
          </Text>
        </View>
        <Text variant="heading" isTabular>
          {formatDuration(seconds)}
        </Text>
        <Text variant="small" weight="regular" color="textSecondary">
          {dateText}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader title="Personal bests" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.tiles}
      >
        {bests.map(renderBest)}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  scroll: { marginHorizontal: -SCREEN_GUTTER },
  tiles: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
  tile: {
    flexGrow: 1,
    minWidth: 100,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.panel,
    backgroundColor: colors.surfaceRaised,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
