import { View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { getTint, resolveColor } from '@/shared/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';

import { ColorDot } from './ColorDot';

const MARKER_SIZE = 16;

interface CategoryPickerProps {
  categories: readonly ExerciseCategory[];
  value: string | null;
  onChange: (categoryId: string) => void;
  onCreate: () => void;
}

/** A chip for each category, followed by a button that creates one. */
export function CategoryPicker({ categories, value, onChange, onCreate }: CategoryPickerProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" aria-label="Category" style={styles.chips}>
      {categories.map(({ id, name, icon, color }) => {
        const isSelected = id === value;
        const colorValue = resolveColor(color, scheme);
        const markerIcon = isSelected ? 'check' : icon;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={name}
            onPress={() => onChange(id)}
            style={[
              styles.chip,
              isSelected && { borderColor: colorValue, backgroundColor: getTint(colorValue) },
            ]}
          >
            <View style={styles.marker}>
              {markerIcon ? (
                <Icon name={markerIcon} size={MARKER_SIZE} colorValue={colorValue} />
              ) : (
                <ColorDot color={color} />
              )}
            </View>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
      <Button label="New category" icon="plus" variant="tonal" onPress={onCreate} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  marker: { width: MARKER_SIZE, alignItems: 'center' },
  name: { flexShrink: 1 },
}));
