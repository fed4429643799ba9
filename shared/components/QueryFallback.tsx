import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { EmptyState } from './EmptyState';

// Most queries finish within a frame, and a spinner for those would only flash.
const SPINNER_DELAY_MS = 300;

interface QueryFallbackProps {
  query: { hasError: boolean; retry: () => void };
}

/** The loading or error state of a live query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { colors } = useTheme();
  if (query.hasError) {
    return (
      <EmptyState
        icon="alert-triangle"
        timeOfDay="night"
        title="This didn’t load"
        message="Your data is still on this phone."
        action={{ label: 'Try again', icon: 'refresh-cw', onPress: query.retry }}
      />
    );
  }
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.spinner}>
      <ActivityIndicator accessibilityLabel="Loading" color={colors.accentText} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxxl } });
