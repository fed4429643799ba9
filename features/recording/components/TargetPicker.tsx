import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextInput';
import { SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import { parseDecimal } from '@/shared/domain/fieldSchemas';

import { getFittedFigureStyle } from '../getFittedFigureStyle';
import type { TargetScale } from '../targetScales';

const STEPPER_WIDTH = 2 * (TARGET_SIZE + SPACING.sm);
/** Caps the figure by the window's height, so that the presets stay in view on a small phone. */
const HEIGHT_FRACTION = 0.135;
const INPUT_HEIGHT_EMS = 1.26;

interface TargetPickerProps {
  scale: TargetScale;
  /** In metres or seconds. It stays exact until the text changes. */
  initialValue: number;
  /** True once Start was rejected. The error also shows when the field loses focus. */
  isErrorShown: boolean;
  /** Receives null for text that is not a valid target. */
  onChange: (value: number | null) => void;
}

export function TargetPicker({ scale, initialValue, isErrorShown, onChange }: TargetPickerProps) {
  const { unitName, range, increment, presets, schema } = scale;
  const [text, setText] = useState(() => scale.formatAmount(initialValue / scale.valuePerUnit));
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);
  const { width, height } = useWindowDimensions();
  const maxFontSize = Math.min(TEXT_STYLES.hero.fontSize, Math.round(height * HEIGHT_FRACTION));
  const inputWidth = width - 2 * SCREEN_GUTTER - STEPPER_WIDTH;
  const { fontSize, letterSpacing } = getFittedFigureStyle(text, inputWidth, maxFontSize);
  const amount = parseDecimal(text) || 0;

  function changeText(nextText: string) {
    const result = v.safeParse(schema, nextText);
    setText(nextText);
    setErrorMessage(result.issues?.[0].message);
    onChange(result.success ? result.output : null);
  }

  const selectAmount = (value: number) =>
    changeText(scale.formatAmount(Math.min(range.max, Math.max(range.min, value))));

  return (
    <View style={styles.picker}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          accessibilityLabel="Decrease target"
          isDisabled={amount <= range.min}
          onPress={() => selectAmount(amount - increment)}
        />
        <TextInput
          accessibilityLabel={`Target in ${unitName}`}
          variant="hero"
          inputMode={Number.isInteger(increment) ? 'numeric' : 'decimal'}
          returnKeyType="done"
          selectTextOnFocus
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { fontSize, letterSpacing, height: maxFontSize * INPUT_HEIGHT_EMS },
          ]}
        />
        <IconButton
          icon="plus"
          accessibilityLabel="Increase target"
          isDisabled={amount >= range.max}
          onPress={() => selectAmount(amount + increment)}
        />
      </View>
      <Text color="textSecondary">{unitName}</Text>
      <View style={styles.error}>
        {errorMessage !== undefined && (isErrorShown || !isFocused) && (
          <Text role="alert" aria-live="polite" variant="detail" color="danger" isCentered>
            {errorMessage}
          </Text>
        )}
      </View>
      <View style={styles.presets}>
        {presets.map((preset) => (
          <Button
            key={preset.label}
            label={preset.label}
            variant={preset.amount === amount ? 'tonal' : 'neutral'}
            style={styles.preset}
            onPress={() => selectAmount(preset.amount)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  stepper: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1, textAlign: 'center' },
  error: { alignSelf: 'stretch', minHeight: SPACING.xxxl, justifyContent: 'center' },
  presets: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
