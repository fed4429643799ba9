import { StyleSheet, View } from 'react-native';

import { resolveColor } from '@/shared/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { RECORD_ICONS, type RecordIcon } from '@/shared/domain/recordIcon';
import { useTheme } from '@/shared/hooks/useTheme';

import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
    <Field label="Icon">
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {[null, ...RECORD_ICONS].map((icon) => {
          const isSelected = icon === value;
          const backgroundColor = isSelected ? resolveColor(color, scheme) : colors.surfaceRaised;
          return (
            <Touchable
              key={icon}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={icon ? `${icon.replace('-', ' ')} icon` : 'First letter'}
              onPress={() => onChange(icon)}
              style={styles.cell}
            >
              <View style={[styles.tile, { backgroundColor }]}>
                <Icon name={icon ?? 'type'} color={isSelected ? 'background' : 'textSecondary'} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  // At exactly 20%, Yoga's rounding can wrap the fifth cell.
  cell: { width: '19%', alignItems: 'center' },
  tile: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
