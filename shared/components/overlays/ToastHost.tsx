import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { hideToast, useToastStore, type Toast } from './toastStore';

const TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 8000;
/** Clears the tab bar, or the footer button of a stack screen. */
const BOTTOM_OFFSET = 84;

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { key, message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : TIMEOUT_MS;
    const timeoutId = setTimeout(() => hideToast(toast.key), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <Animated.View entering={FadeInDown.duration(FADE_DURATION_MS)}>
      <View role="status" style={styles.toast}>
        <Text color="onToast" style={styles.message}>
          {message}
        </Text>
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

export function ToastHost() {
  const styles = useStyles();
  const toasts = useToastStore((state) => state.toasts);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <KeyboardStickyView offset={{ opened: bottom - SPACING.md }} style={[styles.host, { bottom }]}>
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
