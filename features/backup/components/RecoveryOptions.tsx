import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { INITIAL_BACKUP_STATE, loadBackupState } from '@/services/backup/automatic/backupState';
import type { StoredSnapshot } from '@/services/backup/snapshots/listSnapshots';
import { recoverDatabase, shareDatabaseFile } from '@/services/backup/snapshots/recoverDatabase';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { DialogHost } from '@/shared/components/overlays/DialogHost';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SPACING } from '@/shared/constants/layout';
import { createFormatter } from '@/shared/domain/formatter';
import { getToday } from '@/shared/domain/timeZone';
import type { Adapters } from '@/shared/types/adapters';
import { getUserMessage, logError } from '@/shared/utils/errors';

import { describeInstant } from '../backupText';
import { useSnapshotList } from '../hooks/useSnapshotList';
import { SnapshotRows } from './SnapshotRows';

const FAILURE_MESSAGE = 'That didn’t work. Check that your phone has free space, then try again.';

interface RecoveryOptionsProps {
  adapters: Adapters;
  /** While a job runs, the app must not try to open the database. */
  isBusy: boolean;
  onBusyChange: (isBusy: boolean) => void;
  onRecovered: () => void;
}

/** For a database that will not open: the copies that can replace it, and its own file. */
export function RecoveryOptions(props: RecoveryOptionsProps) {
  const { adapters, isBusy, onBusyChange, onRecovered } = props;
  const [state, setState] = useState(INITIAL_BACKUP_STATE);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const listQuery = useSnapshotList(adapters, state);
  const snapshots = listQuery.data?.snapshots ?? [];
  const today = getToday(adapters.clock);
  const formatter = createFormatter(adapters.getLocale(), today);
  const localFormat = { formatter, today, timeZone: adapters.clock.getTimeZone() };

  useEffect(() => {
    void loadBackupState(adapters.backupStateStorage).then(setState);
  }, [adapters]);

  function startJob(job: () => Promise<void>) {
    setErrorMessage(null);
    onBusyChange(true);
    void job()
      .catch((error: unknown) => {
        logError(error);
        setErrorMessage(getUserMessage(error, FAILURE_MESSAGE));
      })
      .finally(() => onBusyChange(false));
  }

  async function confirmRecovery(snapshot: StoredSnapshot) {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Go back to this copy?',
      message: `It was made ${describeInstant(snapshot.createdAt, localFormat)}, so later changes won’t be in it. The data that won’t open is kept on this phone.`,
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      startJob(() => recoverDatabase(adapters, snapshot).then(onRecovered));
    }
  }

  return (
    <View style={styles.container}>
      <Button
        label="Share the data file"
        icon="share"
        variant="plain"
        isDisabled={isBusy}
        onPress={() => startJob(() => shareDatabaseFile(adapters))}
      />
      {errorMessage !== null && (
        <Banner tone="danger" icon="alert-triangle" message={errorMessage} />
      )}
      {(listQuery.hasError || listQuery.data?.directoryFailureCode) && (
        <Banner tone="warning" icon="folder" message="Some backups can’t be listed right now." />
      )}
      {snapshots.length > 0 && (
        <View>
          <SectionHeader title={isBusy ? 'Working…' : 'Or go back to'} />
          <SnapshotRows
            snapshots={snapshots}
            localFormat={localFormat}
            isDisabled={isBusy}
            onSelect={(snapshot) => void confirmRecovery(snapshot)}
          />
        </View>
      )}
      <DialogHost />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.lg } });
