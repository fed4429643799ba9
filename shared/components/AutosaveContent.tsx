import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';

import { Banner } from './Banner';

interface AutosaveContentProps {
  autosave: { status: 'saved' | 'failed'; flush: () => Promise<boolean> };
  /** Includes one multiline input that fills the remaining height and scrolls by itself. */
  children: ReactNode;
}

/** The content of a full-screen text editor. Ends above the keyboard, and reports a failed save. */
export function AutosaveContent({ autosave, children }: AutosaveContentProps) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <View style={styles.content}>
        {autosave.status === 'failed' && (
          <Banner
            tone="danger"
            icon="alert-triangle"
            message="Your last changes aren’t saved yet."
            actions={[{ label: 'Try again', onPress: () => void autosave.flush() }]}
          />
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
});
