import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { getTint } from '@/shared/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface NightButtonProps {
  icon: IconName;
  label: string;
  isIconOnly?: boolean;
  onPress: () => void;
}

/** A translucent button over the night sky. */
export function NightButton({ icon, label, isIconOnly, onPress }: NightButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, !isIconOnly && styles.wide]}
    >
      <Icon name={icon} color="onImage" />
      {!isIconOnly && (
        <Text variant="subheading" color="onImage" maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: getTint(colors.onImage),
  },
  wide: { flex: 1, maxWidth: 152, minHeight: 56, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
}));
