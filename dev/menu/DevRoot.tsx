import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useColorScheme, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { ColorSchemeContext, useTheme } from '@/shared/hooks/useTheme';
import { logError } from '@/shared/utils/errors';

import { MIN_STATUS_BAR_HEIGHT } from '../browserStyles';
import type { DevTools } from '../devTools';
import { DevMenu } from './DevMenu';

/** Sits in the preview's simulated status bar, where the app has no controls. */
function MenuButton({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      testID="dev-menu-button"
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.toast }]}
    >
      <Text variant="small" color="onToast">
        Dev menu
      </Text>
    </Pressable>
  );
}

/** Returns a root wrapper that adds the dev menu around the unchanged app. */
export function createDevRoot(devTools: DevTools) {
  return function DevRoot({ children }: { children?: ReactNode }) {
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const [isMenuVisible, setIsMenuVisible] = useState(false);

    useEffect(() => {
      if (Platform.OS !== 'web') {
        const menuItem = { name: 'Daystride dev menu', callback: () => setIsMenuVisible(true) };
        registerDevMenuItems([{ ...menuItem, shouldCollapse: true }]).catch(logError);
      }
    }, []);

    return (
      <View style={styles.root}>
        {children}
        <ColorSchemeContext value={scheme}>
          {Platform.OS === 'web' && <MenuButton onPress={() => setIsMenuVisible(true)} />}
          {isMenuVisible && <DevMenu devTools={devTools} onClose={() => setIsMenuVisible(false)} />}
        </ColorSchemeContext>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  button: {
    position: 'absolute',
    alignSelf: 'center',
    height: MIN_STATUS_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderBottomLeftRadius: RADII.input,
    borderBottomRightRadius: RADII.input,
  },
});
