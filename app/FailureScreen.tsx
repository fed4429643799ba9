import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/shared/components/EmptyState';
import { SCREEN_GUTTER } from '@/shared/constants/layout';

import { ThemedRoot } from './ThemedRoot';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  /** Further remedies, below the button. */
  children?: ReactNode;
}

/** Replaces the whole app after a failure. Needs no services. */
export function FailureScreen({ title, message, onRetry, children }: FailureScreenProps) {
  return (
    <ThemedRoot appearance="system">
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            motif="error"
            title={title}
            message={message}
            action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
          >
            {children}
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </ThemedRoot>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER },
});
