import { View, type ViewStyle } from 'react-native';
import Animated, {
  cubicBezier,
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, TARGET_SIZE } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const BOX_SIZE = 24;
const FILL_TRANSITION: CSSTransitionProperties<ViewStyle> = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: [FADE_DURATION_MS, 2 * FADE_DURATION_MS],
  // The curve lets the fill overshoot once.
  transitionTimingFunction: ['ease-out', cubicBezier(0.34, 1.7, 0.64, 1)],
};

interface CheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ accessibilityLabel, isChecked, onChange }: CheckboxProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.box, styles.outline]} />
      <Animated.View
        style={[
          styles.box,
          styles.fill,
          !isChecked && styles.hiddenFill,
          !isMotionReduced && FILL_TRANSITION,
        ]}
      >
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
  hiddenFill: { opacity: 0, transform: [{ scale: 0.3 }] },
}));
