import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

import { usePressGuard } from '@/shared/hooks/usePressGuard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// A transition costs less to mount than an animated style, and a screen has dozens of controls.
const PRESS_TRANSITION: CSSTransitionProperties<ViewStyle> = {
  transitionProperty: 'transform',
  transitionDuration: 120,
  transitionTimingFunction: 'ease-out',
};

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: requires a label, scales down while pressed, and ignores stray taps. */
export function Touchable({ style, onPress, onPressIn, onPressOut, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const state = [props.accessibilityLabel, props['aria-checked']].join();
  const handlePress = usePressGuard(onPress, state);
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={handlePress}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        style,
        props.disabled === true && styles.disabled,
        isPressed && styles.pressed,
        !isMotionReduced && PRESS_TRANSITION,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { transform: [{ scale: 0.97 }] },
});
