import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

export const HEAVIEST_LABEL = 'Heaviest yet';

export function HeaviestBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="small" color="accentText" maxFontSizeMultiplier={1.3}>
        {HEAVIEST_LABEL}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.accentSurface,
  },
}));
