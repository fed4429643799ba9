import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { SPACING } from '@/shared/constants/layout';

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
      <Tile icon={icon} color={color} size={56} />
      <Text role="heading" variant="title" isCentered style={styles.title}>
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
  title: { marginTop: SPACING.sm },
});
