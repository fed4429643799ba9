import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, TARGET_SIZE } from '@/shared/constants/layout';
import { FADE_DURATION_MS, SPRING } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const BOX_SIZE = 24;
const UNCHECKED_SCALE = 0.3;
/** Low damping lets the fill overshoot once. */
const CHECK_SPRING = { ...SPRING, damping: 14 };

interface CheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ accessibilityLabel, isChecked, onChange }: CheckboxProps) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: FADE_DURATION_MS }),
    transform: [{ scale: withSpring(isChecked ? 1 : UNCHECKED_SCALE, CHECK_SPRING) }],
  }));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.box, styles.outline]} />
      <Animated.View style={[styles.box, styles.fill, fillStyle]}>
        <Icon name="check" size={15} color="onAccent" />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Aligns the box, rather than its larger target, with the screen gutter.
    marginLeft: (BOX_SIZE - TARGET_SIZE) / 2,
  },
  box: { position: 'absolute', width: BOX_SIZE, height: BOX_SIZE, borderRadius: RADII.pill },
  outline: { borderWidth: 1.5, borderColor: colors.switchOff },
  fill: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentFill },
}));
