import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING } from '@/shared/constants/layout';
import { FADE_DURATION_MS } from '@/shared/constants/motion';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Text } from '../Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android's back button. */
  onClose: () => void;
  /** Buttons, and any content above them. */
  children: ReactNode;
}

/** Visible while mounted. For a plain question, call `showDialog` instead. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // While a modal animates out, iOS does not present the next dialog, picker or share sheet.
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.container} bounces={false}>
          <View collapsable={false} style={styles.dialog} onAccessibilityEscape={onClose}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            <View style={styles.content}>{children}</View>
          </View>
        </ScrollView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 2 * SPACING.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: SPACING.sm,
    padding: SPACING.xxl,
    borderRadius: RADII.card + SPACING.xs,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, marginTop: SPACING.md },
}));
