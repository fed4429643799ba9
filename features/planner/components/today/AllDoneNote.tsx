import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/features/core';
import { Landscape } from '@/shared/components/Landscape';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { FADE_DURATION_MS, SPRING } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const ILLUSTRATION_SIZE = 48;
const BOUNCE_SPRING = { ...SPRING, damping: 10, stiffness: 180 };

/** Shows while `isAllDone`. It springs in with a haptic at the moment that becomes true. */
export function AllDoneNote({ isAllDone, isToday }: { isAllDone: boolean; isToday: boolean }) {
  const styles = useStyles();
  const { haptics } = useServices().adapters;
  const wasAllDone = useRef(isAllDone);
  const opacity = useSharedValue(Number(isAllDone));
  const scale = useSharedValue(Number(isAllDone));
  const noteStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const illustrationStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isAllDone && !wasAllDone.current) {
      haptics.playFeedback('success');
    }
    wasAllDone.current = isAllDone;
    opacity.set(isAllDone ? withTiming(1, { duration: FADE_DURATION_MS }) : 0);
    scale.set(isAllDone ? withSpring(1, BOUNCE_SPRING) : 0);
  }, [isAllDone, haptics, opacity, scale]);

  if (!isAllDone) {
    return null;
  }
  return (
    <Animated.View aria-live="polite" style={[styles.note, noteStyle]}>
      <Animated.View style={[styles.illustration, illustrationStyle]}>
        <Landscape region="square" timeOfDay="evening" />
      </Animated.View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{isToday ? 'All done for today' : 'All done'}</Text>
        <Text variant="detail" color="textSecondary">
          {isToday ? 'The rest of the day is yours.' : 'Everything is checked off.'}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.lg,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
}));
