import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/shared/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const DISABLED_OPACITY = 0.45;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: requires a label, and scales down while pressed. */
export function Touchable({ style, onPressIn, onPressOut, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  // Attaching an animated style is a large part of a mount, and most controls are never pressed.
  const [hasBeenPressed, setHasBeenPressed] = useState(false);
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={(event) => {
        setHasBeenPressed(true);
        scale.set(withSpring(PRESSED_SCALE, SPRING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, SPRING));
        onPressOut?.(event);
      }}
      style={[
        style,
        props.disabled === true && { opacity: DISABLED_OPACITY },
        hasBeenPressed && { transform: [{ scale }] },
      ]}
    />
  );
}
