import Animated, {
  interpolate,
  useAnimatedStyle,
  useScrollOffset,
  type AnimatedRef,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** Fades in behind the status bar as content scrolls under it. */
export function StatusBarBackdrop({ scrollRef }: { scrollRef: AnimatedRef<Animated.ScrollView> }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollOffset = useScrollOffset(scrollRef);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, SPACING.xxl], [0, 1], 'clamp'),
  }));
  return <Animated.View style={[styles.backdrop, { height: insets.top }, fadeStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
}));
