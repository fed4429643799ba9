import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { RADII, SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { useScrubGesture } from '@/shared/hooks/useScrubGesture';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const HANDLE_WIDTH = 18;
const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
// Faster than most people run, so that a drive stands out as full bars.
const FULL_BAR_METERS_PER_SECOND = 6;
const ACCESSIBILITY_STEP_COUNT = 20;

interface TrimSliderProps {
  /** Meters per second in equal intervals from 0 to `maxSeconds`. */
  speeds: readonly number[];
  seconds: number;
  maxSeconds: number;
  /** Receives whole seconds, which may be out of range. */
  onChange: (seconds: number) => void;
}

/** A slider over a chart of the speed, which shows where the running stopped. */
export function TrimSlider({ speeds, seconds, maxSeconds, onChange }: TrimSliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const chartWidth = width - HANDLE_WIDTH;
  const fraction = seconds / maxSeconds;
  const stepSeconds = Math.ceil(maxSeconds / ACCESSIBILITY_STEP_COUNT);

  const gesture = useScrubGesture((x) =>
    onChange(Math.round(((x - HANDLE_WIDTH / 2) / chartWidth) * maxSeconds)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="End of the run"
        aria-valuemin={0}
        aria-valuemax={maxSeconds}
        aria-valuenow={seconds}
        aria-valuetext={formatDuration(seconds)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(seconds + (nativeEvent.actionName === 'increment' ? stepSeconds : -stepSeconds))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        {speeds.map((speed, index) => {
          const height = CHART_HEIGHT * Math.min(1, speed / FULL_BAR_METERS_PER_SECOND);
          const isKept = (index + 0.5) / speeds.length <= fraction;
          return (
            <View
              key={index}
              style={[
                styles.bar,
                isKept && styles.keptBar,
                { height: Math.max(MIN_BAR_HEIGHT, height) },
              ]}
            />
          );
        })}
        <View style={[styles.handle, { left: Math.max(0, fraction * chartWidth) }]}>
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: {
    height: CHART_HEIGHT + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: HANDLE_WIDTH / 2,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.switchOff, opacity: 0.45 },
  keptBar: { backgroundColor: colors.accentText, opacity: 1 },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: colors.text,
  },
  grip: { width: 2, height: SPACING.xl, borderRadius: 1, backgroundColor: colors.background },
}));
