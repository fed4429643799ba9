import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/layout';
import type { Motif } from '@/shared/constants/motifs';

import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';

interface ProgressStateProps {
  motif: Motif;
  title: string;
  message: string;
  fraction: number;
}

/** Takes the place of a screen's content during work that the user cannot cancel. */
export function ProgressState({ fraction, ...state }: ProgressStateProps) {
  return (
    <EmptyState {...state}>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} accessibilityLabel={state.title} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'center', width: 240, marginTop: SPACING.md },
});
