import { StyleSheet, View } from 'react-native';

import { resolveColor } from '@/shared/constants/colors';
import { RADII, TARGET_SIZE } from '@/shared/constants/layout';
import { RECORD_ICONS, type RecordIcon } from '@/shared/domain/recordIcon';
import { useTheme } from '@/shared/hooks/useTheme';

import { Icon } from './Icon';
import { RadioGrid } from './RadioGrid';

const OPTIONS = [
  { value: null, label: 'First letter' },
  ...RECORD_ICONS.map((icon) => ({ value: icon, label: `${icon.replace('-', ' ')} icon` })),
];

interface IconPickerProps {
  value: RecordIcon | null;
  /** The stored colour of the record. */
  color: string;
  onChange: (icon: RecordIcon | null) => void;
}

/** The first choice, null, shows the initial of the record's name. */
export function IconPicker({ value, color, onChange }: IconPickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <RadioGrid
      label="Icon"
      options={OPTIONS}
      value={value}
      onChange={onChange}
      renderOption={(icon, isSelected) => {
        const backgroundColor = isSelected ? resolveColor(color, scheme) : colors.surfaceRaised;
        return (
          <View style={[styles.tile, { backgroundColor }]}>
            <Icon name={icon ?? 'type'} color={isSelected ? 'background' : 'textSecondary'} />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
