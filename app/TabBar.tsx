import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { MeditationBar } from '@/features/meditation';
import { ActiveRunBar } from '@/features/recording';
import { BottomBar } from '@/shared/components/BottomBar';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { TabRoutes } from '@/shared/types/navigation';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'sun',
  Run: 'activity',
  Log: 'bar-chart-2',
  Direction: 'compass',
  Notes: 'edit-3',
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  isSelected: boolean;
}

function TabButton({ route, isSelected, navigation }: TabButtonProps) {
  const styles = useStyles();
  const { key, name, params } = route;
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={name}
      style={styles.tab}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        if (!isSelected) {
          navigation.navigate(name, params);
        }
      }}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name as keyof TabRoutes]} color={color} />
      </View>
      <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <>
      <BottomBar>
        <ActiveRunBar />
        <MeditationBar />
        <View role="tablist" style={styles.bar}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              route={route}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </BottomBar>
      <View style={[styles.inset, { height: insets.bottom }]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  selectedIndicator: { backgroundColor: colors.accentSurface },
}));
