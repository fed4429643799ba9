import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import type { LocalDate } from '@/shared/domain/localDate';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** A day's focus. Opens that day on the Today tab, where it is edited. */
export function FocusCard({ date, text }: { date: LocalDate; text: string }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <Touchable
      accessibilityLabel={`Focus, ${text}`}
      onPress={() => navigation.popTo('Tabs', { screen: 'Today', params: { date } })}
      style={styles.card}
    >
      <Text variant="overline" color="accentText">
        Focus
      </Text>
      <Text variant="heading" weight="regular">
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
}));
