import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/features/core';
import { readBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import type { BackupSummary } from '@/shared/domain/backup/backupFormat';
import type { InputFile } from '@/shared/types/files';

import { BackupPreview } from '../components/BackupPreview';
import { JobProgress } from '../components/JobProgress';
import { useCancelableJob } from '../hooks/useCancelableJob';
import { useDataReplacement } from '../hooks/useDataReplacement';

const READ_FAILURE_MESSAGE = 'This file couldn’t be read. Save it to your phone, then try again.';
const WRITE_FAILURE_MESSAGE = 'Check that your phone has free space, then try again.';

export function RestoreScreen() {
  const services = useServices();
  const replaceData = useDataReplacement();
  const { percent, errorMessage, startJob, cancelJob } = useCancelableJob();
  const [backup, setBackup] = useState<{ file: InputFile; summary: BackupSummary } | null>(null);
  const previewedBackup = errorMessage === null ? backup : null;

  function chooseFile() {
    // Starting a job clears the error, which would otherwise uncover the rejected backup.
    setBackup(previewedBackup);
    startJob(async (options) => {
      const [file] = await services.adapters.filePicker.pickFiles({ isMultiple: false });
      if (file) {
        setBackup(null);
        options.onProgress(0);
        setBackup({ file, summary: await readBackup(file, options) });
      }
    }, READ_FAILURE_MESSAGE);
  }

  function startRestore(file: InputFile) {
    startJob((options) => {
      options.onProgress(0);
      return replaceData(() => restoreBackup(services, file, options), 'Backup restored');
    }, WRITE_FAILURE_MESSAGE);
  }

  function renderFooter() {
    if (percent !== null) {
      const label = backup ? 'Restoring' : 'Checking the file';
      return <JobProgress label={label} percent={percent} onCancel={cancelJob} />;
    }
    if (previewedBackup) {
      return (
        <>
          <Button
            label="Replace all data"
            variant="danger"
            size="large"
            onPress={() => startRestore(previewedBackup.file)}
          />
          <Button label="Choose another file" variant="plain" onPress={chooseFile} />
        </>
      );
    }
    return <Button label="Choose a file" icon="folder" size="large" onPress={chooseFile} />;
  }

  function renderContent() {
    if (errorMessage !== null) {
      return (
        <View role="alert">
          <EmptyState
            icon="alert-triangle"
            timeOfDay="night"
            title="Nothing was changed"
            message={errorMessage}
          />
        </View>
      );
    }
    if (backup) {
      return <BackupPreview summary={backup.summary} />;
    }
    return percent === null ? (
      <EmptyState
        icon="download"
        title="Bring your data back"
        message="Choose a file made with Export all data. You’ll see what’s in it before anything on this phone changes."
      />
    ) : (
      <EmptyState
        icon="search"
        title="Reading your backup"
        message="Every record is being checked. With years of runs this takes a while, so keep Daystride open."
      />
    );
  }

  return (
    <StackScreen title="Restore" footer={renderFooter()}>
      <ScrollContent style={!previewedBackup && styles.centered}>{renderContent()}</ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
