import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { EmptyState } from './EmptyState';

// Most queries finish within a frame, and a spinner for those would only flash.
const SPINNER_DELAY_MS = 300;

function DelayedSpinner() {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <ActivityIndicator
        accessibilityLabel="Loading"
        color={colors.accentText}
        style={styles.spinner}
      />
    )
  );
}

interface QueryFallbackProps {
  query: { hasError: boolean; retry: () => void };
}

/** The loading or error state of a live query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps) {
  return query.hasError ? (
    <EmptyState
      motif="error"
      title="This didn’t load"
      message="Your data is still on this phone."
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: query.retry }}
    />
  ) : (
    <DelayedSpinner />
  );
}

const styles = StyleSheet.create({ spinner: { marginVertical: 'auto', padding: SPACING.xxxl } });
