import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';

import { useToastClearance } from './overlays/toastStore';

interface ScrollContentProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Scrolling screen content with the standard gutter. Keeps the focused field above the keyboard. */
export function ScrollContent({ children, style }: ScrollContentProps) {
  const toastClearance = useToastClearance();
  return (
    <KeyboardAwareScrollView
      // The offset leaves room for the field's error message.
      bottomOffset={SPACING.xxxl + SPACING.lg}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style, toastClearance]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
});
