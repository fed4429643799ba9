import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { Field } from '@/shared/components/Field';
import { IconButton } from '@/shared/components/IconButton';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { MAX_MEDITATION_MINUTES } from '@/shared/domain/meditation/meditationTimer';
import type { Settings } from '@/shared/domain/settings';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

const INTERVAL_MINUTES = [1, 2, 5, 10];
/** Above this length the stepper moves in fives. */
const MAX_FINE_MINUTES = 20;

interface SessionOptionsProps {
  /** Resolves to false if the change was not saved. */
  onChange: (changes: Partial<Settings>) => Promise<boolean>;
}

export function SessionOptions({ onChange }: SessionOptionsProps) {
  const { meditationMinutes, bellIntervalMinutes, ambientSound } = useSettings();
  const { formatter } = useLocalContext();
  // Quick taps count from the last tap, which the stored setting follows a moment later. 0 is Open.
  const [minutes, setMinutes] = useState(meditationMinutes ?? 0);

  async function changeMinutes(value: number) {
    setMinutes(value);
    if (!(await onChange({ meditationMinutes: value || null }))) {
      setMinutes(meditationMinutes ?? 0);
    }
  }

  return (
    <View style={styles.content}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          accessibilityLabel="Shorter"
          isDisabled={minutes === 0}
          onPress={() => void changeMinutes(minutes - (minutes > MAX_FINE_MINUTES ? 5 : 1))}
        />
        <Text variant="display" isTabular isCentered aria-live="polite" style={styles.length}>
          {minutes === 0 ? 'Open' : `${formatter.formatNumber(minutes)} min`}
        </Text>
        <IconButton
          icon="plus"
          accessibilityLabel="Longer"
          isDisabled={minutes + 5 > MAX_MEDITATION_MINUTES}
          onPress={() => void changeMinutes(minutes + (minutes < MAX_FINE_MINUTES ? 1 : 5))}
        />
      </View>
      <Field label="Minutes between bells">
        <SegmentedControl
          accessibilityLabel="Minutes between bells"
          options={[
            { value: '0', label: 'Off' },
            ...INTERVAL_MINUTES.map((value) => ({
              value: String(value),
              label: formatter.formatNumber(value),
            })),
          ]}
          value={String(bellIntervalMinutes ?? 0)}
          onChange={(value) => void onChange({ bellIntervalMinutes: Number(value) || null })}
        />
      </Field>
      <SwitchRow
        title="Waves"
        subtitle="Softly, between the bells"
        leading={<Tile icon="droplet" color={PALETTE.sky.light} />}
        isOn={ambientSound}
        onChange={(isOn) => void onChange({ ambientSound: isOn })}
      />
      <Text variant="caption" color="textSecondary">
        Bells ring even when your phone is locked or muted. An open session is silent.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  length: { minWidth: 168 },
});
