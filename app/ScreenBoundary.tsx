import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** Leads to Export itself, because the way there passes two screens that can also fail. */
function FailureContent({ onRetry }: { onRetry: () => void }) {
  const navigation = useStackNavigation();
  const { name } = useRoute();
  return (
    <ScrollContent>
      <EmptyState
        motif="error"
        title="This screen didn’t open"
        message="Your data is still on this phone."
        action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
      >
        {name !== 'Export' && (
          <Button
            label="Export all data"
            variant="plain"
            onPress={() => navigation.navigate('Export')}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}

interface ScreenBoundaryProps {
  /** True for a screen above the tabs, whose fallback needs a Back button. */
  hasBackButton: boolean;
  children: ReactNode;
}

/** Confines a render error to one screen. */
export function ScreenBoundary({ hasBackButton, children }: ScreenBoundaryProps) {
  function renderFallback(retry: () => void) {
    const content = <FailureContent onRetry={retry} />;
    return hasBackButton ? (
      <StackScreen title="Daystride">{content}</StackScreen>
    ) : (
      <SafeAreaView style={styles.screen}>{content}</SafeAreaView>
    );
  }
  return <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
