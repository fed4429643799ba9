import { StyleSheet, View } from 'react-native';

import { ProgressState } from '@/shared/components/ProgressState';
import { SCREEN_GUTTER } from '@/shared/constants/layout';

import { ThemedRoot } from './ThemedRoot';

/** Replaces the splash screen while a migration takes long. Needs no services. */
export function MigrationScreen({ fraction }: { fraction: number }) {
  return (
    <ThemedRoot appearance="system">
      <View style={styles.screen}>
        <ProgressState
          motif="backup"
          title="Updating your data"
          message="This happens once after an update, and keeps everything as it was."
          fraction={fraction}
        />
      </View>
    </ThemedRoot>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_GUTTER },
});
