import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface DetailChipProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  isApplied: boolean;
  onPress: () => void;
}

/** A detail of a typed title. A tap removes it if it is applied, and otherwise applies it. */
export function DetailChip({ icon, label, isApplied, ...props }: DetailChipProps) {
  const styles = useStyles();
  const color = isApplied ? 'accentText' : 'textSecondary';
  return (
    <Touchable {...props} style={[styles.chip, isApplied && styles.applied]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Icon name={isApplied ? 'x' : 'plus'} size={16} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: 288,
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  applied: { backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
