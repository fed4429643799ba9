import { useState } from 'react';
import { View } from 'react-native';

import { runWrite, useServices, useSettings } from '@/features/core';
import { updateSettings } from '@/repositories/settings';
import { Icon } from '@/shared/components/Icon';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { Settings } from '@/shared/domain/settings';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { SessionOptions } from './SessionOptions';

/** Null is the open session. */
const PRESET_MINUTES = [5, 10, 15, 20, null];

/** The usual durations, and a sheet with any other and with the sounds. Each choice is remembered. */
export function DurationPicker() {
  const styles = useStyles();
  const services = useServices();
  const { meditationMinutes } = useSettings();
  const { formatter } = useLocalContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCustom = !PRESET_MINUTES.includes(meditationMinutes);
  const saveChanges = (changes: Partial<Settings>) =>
    runWrite(() => updateSettings(services, changes));

  return (
    <View style={styles.row}>
      {PRESET_MINUTES.map((minutes) => {
        const isSelected = minutes === meditationMinutes;
        return (
          <Touchable
            key={minutes}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={
              minutes === null ? 'Open' : formatter.formatCount(minutes, 'minute')
            }
            onPress={() => void saveChanges({ meditationMinutes: minutes })}
            style={[
              styles.chip,
              minutes === null && styles.wideChip,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'accentText' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {minutes === null ? 'Open' : formatter.formatNumber(minutes)}
            </Text>
          </Touchable>
        );
      })}
      <Touchable
        accessibilityLabel="Length and sounds"
        onPress={() => setIsSheetVisible(true)}
        style={[styles.chip, isCustom && styles.selected]}
      >
        <Icon name="sliders" size={18} color={isCustom ? 'accentText' : 'text'} />
      </Touchable>
      <Sheet
        title="Length and sounds"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <SessionOptions onChange={saveChanges} />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  chip: {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  wideChip: { flexBasis: TARGET_SIZE + SPACING.xxl, flexShrink: 1 },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
