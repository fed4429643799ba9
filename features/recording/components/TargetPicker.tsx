import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSettings } from '@/features/core';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextInput';
import { SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import { parseDecimal } from '@/shared/domain/fieldSchemas';
import {
  clampTarget,
  formatTargetField,
  MAX_TARGET,
  MIN_TARGET,
  TARGET_STEP,
} from '@/shared/domain/recording/target';
import { UNIT_NAMES } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { getFittedFigureStyle } from '../getFittedFigureStyle';

const PRESETS: Record<Units, { label: string; distance: number }[]> = {
  km: [
    { label: '3 km', distance: 3 },
    { label: '5 km', distance: 5 },
    { label: '10 km', distance: 10 },
    { label: 'Half', distance: 21.1 },
  ],
  mi: [
    { label: '2 mi', distance: 2 },
    { label: '5K', distance: 3.1 },
    { label: '10K', distance: 6.2 },
    { label: 'Half', distance: 13.1 },
  ],
};

const STEPPER_WIDTH = 2 * (TARGET_SIZE + SPACING.sm);
/** Caps the figure by the window's height, so that the presets stay in view on a small phone. */
const HEIGHT_FRACTION = 0.135;
const INPUT_HEIGHT_EMS = 1.26;

interface TargetPickerProps {
  /** The typed distance, in kilometers or miles. */
  text: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export function TargetPicker({ text, errorMessage, onChangeText, onBlur }: TargetPickerProps) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { width, height } = useWindowDimensions();
  const maxFontSize = Math.min(TEXT_STYLES.hero.fontSize, Math.round(height * HEIGHT_FRACTION));
  const inputWidth = width - 2 * SCREEN_GUTTER - STEPPER_WIDTH;
  const { fontSize } = getFittedFigureStyle(text, inputWidth, maxFontSize);
  const distance = parseDecimal(text) || 0;
  const selectDistance = (value: number) =>
    onChangeText(formatTargetField(clampTarget(value), formatter));

  return (
    <View style={styles.picker}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          accessibilityLabel="Decrease target"
          isDisabled={distance <= MIN_TARGET}
          onPress={() => selectDistance(distance - TARGET_STEP)}
        />
        <TextInput
          accessibilityLabel={`Target in ${UNIT_NAMES[units].plural}`}
          variant="hero"
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
          onBlur={onBlur}
          style={[styles.input, { fontSize, height: maxFontSize * INPUT_HEIGHT_EMS }]}
        />
        <IconButton
          icon="plus"
          accessibilityLabel="Increase target"
          isDisabled={distance >= MAX_TARGET}
          onPress={() => selectDistance(distance + TARGET_STEP)}
        />
      </View>
      <Text color="textSecondary">{UNIT_NAMES[units].plural}</Text>
      <View style={styles.error}>
        {errorMessage !== undefined && (
          <Text role="alert" aria-live="polite" variant="detail" color="danger" isCentered>
            {errorMessage}
          </Text>
        )}
      </View>
      <View style={styles.presets}>
        {PRESETS[units].map((preset) => (
          <Button
            key={preset.label}
            label={preset.label}
            variant={preset.distance === distance ? 'tonal' : 'neutral'}
            onPress={() => selectDistance(preset.distance)}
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
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
