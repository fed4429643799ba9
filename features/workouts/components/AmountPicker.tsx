import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';

interface AmountPickerProps {
  value: number;
  /** In ascending order. `value` need not be one of them. */
  amounts: readonly number[];
  presets: readonly number[];
  describeAmount: (amount: number) => string;
  onChange: (amount: number) => void;
}

/** A stepper with presets. It needs no keyboard, so it works in a sheet. */
export function AmountPicker({
  value,
  amounts,
  presets,
  describeAmount,
  onChange,
}: AmountPickerProps) {
  const previousAmount = amounts.findLast((amount) => amount < value);
  const nextAmount = amounts.find((amount) => amount > value);
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          accessibilityLabel="Decrease"
          isDisabled={previousAmount === undefined}
          onPress={() => onChange(previousAmount ?? value)}
        />
        <Text variant="display" isTabular isCentered aria-live="polite" style={styles.value}>
          {describeAmount(value)}
        </Text>
        <IconButton
          icon="plus"
          accessibilityLabel="Increase"
          isDisabled={nextAmount === undefined}
          onPress={() => onChange(nextAmount ?? value)}
        />
      </View>
      <View style={styles.row}>
        {presets.map((amount) => (
          <Button
            key={amount}
            label={describeAmount(amount)}
            variant={amount === value ? 'tonal' : 'neutral'}
            style={styles.preset}
            onPress={() => onChange(amount)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1, paddingVertical: SPACING.sm },
  preset: { flex: 1, paddingHorizontal: 0 },
});
