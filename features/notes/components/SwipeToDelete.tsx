import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/features/core';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { FADE_DURATION_MS, PAN_ACTIVATION_POINTS, SPRING } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** A swipe that ends beyond this many points deletes the row; a shorter one springs back. */
const DELETE_THRESHOLD_POINTS = 120;
/** The release velocity extends a swipe by this much time, so that a short flick also deletes. */
const MOMENTUM_SECONDS = 0.05;

function DeleteBackdrop() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Icon name="trash-2" size={18} color="background" />
      <Text variant="label" color="background">
        Delete
      </Text>
    </View>
  );
}

interface SwipeToDeleteProps {
  /** A change returns the row to its position, because a list reuses rows for other items. */
  itemId: string;
  /** Resolves to false if the item was not deleted. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/**
 * A row that a left swipe deletes. Gesture Handler's `Swipeable` mounts two gestures and several
 * animated views for each row, which makes a list slow to open.
 */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { haptics } = useServices().adapters;
  const { width } = useWindowDimensions();
  const [swipedItemId, setSwipedItemId] = useState<string>();
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useLayoutEffect(() => offsetX.set(0), [offsetX, itemId]);

  async function deleteItem() {
    haptics.playFeedback('light');
    if (!(await onDelete())) {
      offsetX.set(withSpring(0, SPRING));
    }
  }
  const startDelete = () => void deleteItem();

  const swipe = usePanGesture({
    activeOffsetX: -PAN_ACTIVATION_POINTS,
    failOffsetY: [-PAN_ACTIVATION_POINTS, PAN_ACTIVATION_POINTS],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setSwipedItemId, itemId);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      // translationX excludes the distance that the finger moved before the gesture activated.
      const swipePoints = PAN_ACTIVATION_POINTS - translationX - velocityX * MOMENTUM_SECONDS;
      if (canceled || swipePoints < DELETE_THRESHOLD_POINTS) {
        offsetX.set(withSpring(0, SPRING));
        return;
      }
      offsetX.set(
        withTiming(-width, { duration: FADE_DURATION_MS }, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(startDelete);
          }
        }),
      );
    },
  });

  return (
    <View style={styles.container}>
      {swipedItemId === itemId && <DeleteBackdrop />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden' },
  row: { paddingHorizontal: SCREEN_GUTTER, backgroundColor: colors.background },
  backdrop: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    // Keeps the colour from showing at the row's edges when its height is rounded to pixels.
    marginVertical: 1,
    paddingHorizontal: SPACING.xxl,
    backgroundColor: colors.danger,
  },
}));
