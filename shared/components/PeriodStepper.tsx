import { StyleSheet, View } from 'react-native';

import type { Period } from '@/shared/domain/localDate';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodStepperProps {
  period: Period;
  title: string;
  hasNext?: boolean;
  onStep: (periodCount: -1 | 1) => void;
}

export function PeriodStepper({ period, title, hasNext = true, onStep }: PeriodStepperProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={`Previous ${period}`}
        variant="plain"
        onPress={() => onStep(-1)}
      />
      <Text variant="bodyStrong" isCentered aria-live="polite" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={`Next ${period}`}
        variant="plain"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
