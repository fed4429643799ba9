import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/shared/constants/layout';
import type { Motif } from '@/shared/constants/motifs';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 148;
const COMPACT_ILLUSTRATION_SIZE = 96;
/** In a shorter window, or with larger text, the full illustration would push the action out. */
const MIN_REGULAR_HEIGHT = 640;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Omitted where the screen has other content. */
  motif?: Motif;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Secondary actions or details, below the action. */
  children?: ReactNode;
}

/** An empty, error or progress state. With a `motif`, it is centred in its parent's free height. */
export function EmptyState({ title, message, motif, action, children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, motif && styles.centered]}>
      {motif && (
        <View style={styles.illustration}>
          <Illustration
            motif={motif}
            size={isCompact ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE}
          />
        </View>
      )}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} size="large" style={styles.action} />}
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  // With `flexGrow`, Yoga would also stretch a parent that has no height of its own.
  centered: { marginVertical: 'auto' },
  illustration: { marginBottom: SPACING.lg },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.lg, minWidth: 240 },
  details: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
