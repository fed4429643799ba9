import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { usePressGuard } from '@/shared/hooks/usePressGuard';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { hideToast, setToastClearance, useToastStore, type Toast } from './toastStore';

const TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 8000;

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { key, message, action } = toast;
  const handleMessagePress = usePressGuard(() => hideToast(key));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : TIMEOUT_MS;
    const timeoutId = setTimeout(() => hideToast(toast.key), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <Animated.View entering={FadeInDown.duration(FADE_DURATION_MS)}>
      <View role="status" style={styles.toast}>
        <Pressable accessible={false} style={styles.message} onPress={handleMessagePress}>
          <Text color="onToast">{message}</Text>
        </Pressable>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            style={styles.action}
            onPress={() => {
              hideToast(key);
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

function sumHeights(bars: readonly { height: number }[]): number {
  return bars.reduce((total, bar) => total + bar.height, 0);
}

export function ToastHost() {
  const styles = useStyles();
  const { toasts, bottomBars } = useToastStore();
  const navigation = useNavigation();
  const [height, setHeight] = useState(0);
  // The bars of one screen are stacked, as a screen's own bar is on the tab bar.
  const barHeight = sumHeights(bottomBars);
  const keyboardBarHeight = sumHeights(bottomBars.filter((bar) => bar.isAboveKeyboard));
  const gap = barHeight === 0 ? SPACING.lg : SPACING.sm;
  const bottom = useSafeAreaInsets().bottom + barHeight + gap;
  const clearance = toasts.length > 0 ? gap + height + SPACING.sm : 0;

  // The clearance outlasts the toast until the user leaves, so that no row moves under the finger.
  useEffect(() => {
    setToastClearance(Math.max(clearance, useToastStore.getState().clearance));
    return navigation.addListener('state', () => setToastClearance(clearance));
  }, [navigation, clearance]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - keyboardBarHeight - SPACING.md }}
      style={[styles.host, { bottom }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {toasts.map((toast) => (
        <ToastView key={toast.key} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.panel,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
