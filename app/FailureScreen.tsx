import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { SPACING } from '@/shared/constants/layout';

import { ThemedRoot } from './ThemedRoot';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app after a failure. Needs no services. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <ThemedRoot appearance="system">
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-triangle"
          timeOfDay="night"
          title={title}
          message={message}
          action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
        />
      </ScrollView>
    </ThemedRoot>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxxl },
});
