import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { RADII, SPACING } from '@/shared/constants/layout';

const BADGE_SIZE = 72;

export interface IntroductionProps {
  icon: IconName;
  /** The `light` value of a `PALETTE` entry. */
  color: string;
  title: string;
  message: string;
}

/** The top of a screen about the user's data: a round icon, a heading and a message. */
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
