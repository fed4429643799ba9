import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

const STEP_COUNTS = [-10, -1, 1, 10];

const STEP_UNITS = {
  second: { symbol: 's', seconds: 1 },
  minute: { symbol: 'min', seconds: 60 },
};

interface TrimStepsProps {
  unit: keyof typeof STEP_UNITS;
  seconds: number;
  minSeconds: number;
  maxSeconds: number;
  /** Receives whole seconds, which may be out of range. */
  onChange: (seconds: number) => void;
}

/** A row of buttons that move the end of a run by 1 or 10 of `unit`. */
export function TrimSteps({ unit, seconds, minSeconds, maxSeconds, onChange }: TrimStepsProps) {
  const { formatter } = useLocalContext();
  return (
    <View style={styles.steps}>
      {STEP_COUNTS.map((count) => (
        <Button
          key={count}
          label={`${count < 0 ? '−' : '+'}${Math.abs(count)} ${STEP_UNITS[unit].symbol}`}
          accessibilityLabel={`End ${formatter.formatCount(Math.abs(count), unit)} ${count < 0 ? 'earlier' : 'later'}`}
          variant="neutral"
          isDisabled={seconds === (count < 0 ? minSeconds : maxSeconds)}
          onPress={() => onChange(seconds + count * STEP_UNITS[unit].seconds)}
          style={styles.step}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.sm },
  step: { flex: 1, paddingHorizontal: SPACING.xs },
});
