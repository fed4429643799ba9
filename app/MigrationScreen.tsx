import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';

import { ThemedRoot } from './ThemedRoot';

const TITLE = 'Updating your data';

/** Replaces the splash screen while a migration takes long. Needs no services. */
export function MigrationScreen({ fraction }: { fraction: number }) {
  return (
    <ThemedRoot appearance="system">
      <View style={styles.screen}>
        <EmptyState
          motif="backup"
          title={TITLE}
          message="This happens once after an update, and keeps everything as it was."
        >
          <View style={styles.progress}>
            <ProgressBar fraction={fraction} accessibilityLabel={TITLE} />
          </View>
        </EmptyState>
      </View>
    </ThemedRoot>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_GUTTER },
  progress: { alignSelf: 'center', width: 240, marginTop: SPACING.md },
});
