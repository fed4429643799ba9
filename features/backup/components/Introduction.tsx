import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { RADII, SPACING } from '@/shared/constants/layout';

const BADGE_SIZE = 72;

interface IntroductionProps {
  icon: IconName;
  /** The `light` value of a `PALETTE` entry. */
  color: string;
  title: string;
  message: string;
}

/** Says what a screen's action does to the user's data. */
export function Introduction({ icon, color, title, message }: IntroductionProps) {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Tile icon={icon} color={color} size={BADGE_SIZE} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs },
  badge: { marginVertical: SPACING.sm, overflow: 'hidden', borderRadius: RADII.pill },
});
