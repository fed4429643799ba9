import { runWrite, useLiveQuery, useServices } from '@/features/core';
import { loadRecordCounts } from '@/repositories/backup/recordCounts';
import { updateSettings } from '@/repositories/settings';
import { exportBackup } from '@/services/backup/exportBackup';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { showDialog } from '@/shared/components/overlays/dialogStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { PALETTE } from '@/shared/constants/colors';
import type { ScreenProps } from '@/shared/types/navigation';

import { Introduction } from '../components/Introduction';
import { JobProgress } from '../components/JobProgress';
import { RecordCountTable } from '../components/RecordCountTable';
import { useCancelableJob } from '../hooks/useCancelableJob';

const FAILURE_MESSAGE = 'Check that your phone has free space, then try again.';
const DATE_FAILURE_MESSAGE = 'The file was made, but the date of this export wasn’t saved.';

/** The share sheet closes in the same way whether or not the user saved the file. */
async function confirmFileSaved(): Promise<boolean> {
  const isSaved = await showDialog({
    title: 'Did you save the file?',
    message: 'Daystride can’t tell. It only counts as an export if you saved or sent it.',
    choices: [{ value: true, label: 'Yes, it’s saved' }],
    cancelLabel: 'No',
  });
  return isSaved ?? false;
}

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const services = useServices();
  const countsQuery = useLiveQuery(loadRecordCounts);
  const { percent, errorMessage, startJob, cancelJob } = useCancelableJob();

  function startExport() {
    startJob(async (options) => {
      options.onProgress(0);
      const lastExportAt = await exportBackup(services, options);
      if (await confirmFileSaved()) {
        await runWrite(() => updateSettings(services, { lastExportAt }), DATE_FAILURE_MESSAGE);
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    }, FAILURE_MESSAGE);
  }

  const footer =
    percent === null ? (
      <>
        {errorMessage !== null && (
          <Banner
            tone="danger"
            icon="alert-triangle"
            title="The export didn’t finish"
            message={errorMessage}
          />
        )}
        <Button label="Export" icon="upload" size="large" onPress={startExport} />
      </>
    ) : (
      <JobProgress label="Writing your file" percent={percent} onCancel={cancelJob} />
    );

  return (
    <StackScreen title="Export" footer={footer}>
      <ScrollContent>
        <Introduction
          icon="upload"
          color={PALETTE.blue.light}
          title="Everything in one file"
          message="It isn’t encrypted, and holds your notes and routes. Keep it somewhere private, off this phone."
        />
        {countsQuery.data ? (
          <RecordCountTable columns={[{ heading: 'Count', counts: countsQuery.data }]} />
        ) : (
          <QueryFallback query={countsQuery} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
