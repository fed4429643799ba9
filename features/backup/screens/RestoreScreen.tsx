import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import type { ScreenProps } from '@/shared/types/navigation';

import { BackupPreview } from '../components/BackupPreview';
import { JobProgress } from '../components/JobProgress';
import { useBackups } from '../hooks/useBackups';
import { useRestore } from '../hooks/useRestore';

export function RestoreScreen({ navigation, route: { params: snapshot } }: ScreenProps<'Restore'>) {
  const { percent, errorMessage, restore, openSnapshot, chooseFile, startRestore, cancelJob } =
    useRestore();
  const { state, chooseDirectory } = useBackups();
  const previewedRestore = errorMessage === null ? restore : null;

  const openInitialSnapshot = useEffectEvent(() => snapshot && openSnapshot(snapshot));
  useEffect(() => {
    openInitialSnapshot();
  }, []);

  async function openBackups() {
    if (state.directoryName !== null || (await chooseDirectory())) {
      navigation.popTo('Backups');
    }
  }

  function renderFooter() {
    if (percent !== null) {
      const label = restore ? 'Restoring' : 'Checking the file';
      return <JobProgress label={label} percent={percent} onCancel={cancelJob} />;
    }
    if (previewedRestore) {
      return (
        <>
          <Button
            label="Replace all data"
            variant="danger"
            size="large"
            onPress={() => startRestore(previewedRestore)}
          />
          {!snapshot && <Button label="Choose another file" variant="plain" onPress={chooseFile} />}
        </>
      );
    }
    return (
      <>
        <Button label="Choose a file" icon="file" size="large" onPress={chooseFile} />
        <Button
          label="Open your backup folder"
          variant="plain"
          onPress={() => void openBackups()}
        />
      </>
    );
  }

  function renderContent() {
    if (errorMessage !== null) {
      return (
        <View role="alert">
          <EmptyState motif="error" title="Nothing was changed" message={errorMessage} />
        </View>
      );
    }
    if (restore) {
      return <BackupPreview restore={restore} />;
    }
    return percent === null ? (
      <EmptyState
        motif="backup"
        title="Bring your data back"
        message="Choose a backup or an export. You’ll see what’s in it before anything changes."
      />
    ) : (
      <EmptyState
        motif="backup"
        title="Reading your backup"
        message="Every record is being checked. With years of runs this takes a while, so keep Daystride open."
      />
    );
  }

  return (
    <StackScreen title="Restore" footer={renderFooter()}>
      <ScrollContent style={!previewedRestore && styles.centered}>{renderContent()}</ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
