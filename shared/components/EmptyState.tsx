import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/layout';
import type { Motif } from '@/shared/constants/motifs';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 148;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Omitted where the screen has other content. */
  motif?: Motif;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ title, message, motif, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {motif && (
        <View style={styles.illustration}>
          <Illustration motif={motif} size={ILLUSTRATION_SIZE} />
        </View>
      )}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} size="large" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  illustration: { marginBottom: SPACING.lg },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.lg, minWidth: 240 },
});
