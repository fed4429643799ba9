import { StyleSheet, View } from 'react-native';

import { runWrite, useLiveQuery, useServices } from '@/features/core';
import { loadHasActiveRun } from '@/repositories/backup/activeRun';
import { loadHasRecords } from '@/repositories/backup/recordCounts';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { StackScreen } from '@/shared/components/StackScreen';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { FAILURE_TEXTS, RECOVERY_LABELS } from '../backupText';
import { BackupHeadline } from '../components/BackupHeadline';
import { SnapshotRows } from '../components/SnapshotRows';
import { useBackups } from '../hooks/useBackups';
import { useSnapshotList } from '../hooks/useSnapshotList';

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

export function BackupsScreen({ navigation }: ScreenProps<'Backups'>) {
  const { adapters, backups } = useServices();
  const localFormat = useLocalContext();
  const { state, isBackingUp, ...actions } = useBackups();
  const listQuery = useSnapshotList(adapters, state);
  // Both only spare the user a tap: the backup and the restore check for themselves.
  const hasActiveRun = useLiveQuery(loadHasActiveRun).data === true;
  const isAppEmpty = useLiveQuery(loadHasRecords).data === false;

  const { directoryName, lastBackup } = state;
  const snapshots = listQuery.data?.snapshots;
  const failureCode = listQuery.data?.directoryFailureCode ?? state.failureCode;
  const recoveryAction = failureCode && FAILURE_TEXTS[failureCode].recoveryAction;
  const isLastBackupMissing =
    listQuery.isCurrent && snapshots?.every(({ name }) => name !== lastBackup?.name) === true;

  const footer =
    directoryName === null ? (
      <Button
        label="Choose a folder"
        icon="folder"
        size="large"
        onPress={() => void actions.chooseDirectory()}
      />
    ) : (
      recoveryAction && (
        <Button
          label={RECOVERY_LABELS[recoveryAction]}
          size="large"
          isDisabled={isBackingUp}
          onPress={() => void actions[recoveryAction]()}
        />
      )
    );

  return (
    <StackScreen title="Backups" footer={footer}>
      <ScrollContent>
        <BackupHeadline {...{ state, isBackingUp, failureCode, isLastBackupMissing }} />
        <View style={styles.section}>
          {directoryName === null ? (
            <RowGroup>
              <ListRow
                title="Automatic"
                subtitle="Daily, when you open the app"
                leading={<Tile icon="refresh-cw" color={PALETTE.green.light} />}
              />
              <ListRow
                title="Months of history"
                subtitle="7 daily, 4 weekly, 6 monthly"
                leading={<Tile icon="clock" color={PALETTE.blue.light} />}
              />
              <ListRow
                title="Ready for a new phone"
                subtitle="Restore from the same folder"
                leading={<Tile icon="download" color={PALETTE.violet.light} />}
              />
            </RowGroup>
          ) : (
            <RowGroup>
              <SwitchRow
                title="Back up every day"
                leading={<Tile icon="refresh-cw" color={PALETTE.green.light} />}
                isOn={state.isEnabled}
                onChange={(isEnabled) => void runWrite(() => backups.setEnabled(isEnabled))}
              />
              <ListRow
                title="Folder"
                value={directoryName}
                leading={<Tile icon="folder" color={PALETTE.blue.light} />}
                onPress={() => void actions.chooseDirectory()}
              />
            </RowGroup>
          )}
          <Caption>
            Choose a folder that your phone syncs, and your data outlives the phone. Daystride
            itself sends nothing, and backups aren’t encrypted.
          </Caption>
        </View>
        {!snapshots && <QueryFallback query={listQuery} />}
        {snapshots && (directoryName !== null || snapshots.length > 0) && (
          <View>
            <SectionHeader title="Go back to">
              {directoryName !== null && (
                <Button
                  label="Back up now"
                  variant="plain"
                  isDisabled={isBackingUp || isAppEmpty}
                  style={styles.headerButton}
                  onPress={() => void actions.backUpNow()}
                />
              )}
            </SectionHeader>
            {hasActiveRun && <Caption>End your run before you restore a backup.</Caption>}
            {snapshots.length === 0 && (
              <Caption>
                {failureCode ? 'No backups can be listed.' : 'There are no backups in this folder.'}
              </Caption>
            )}
            <SnapshotRows
              snapshots={snapshots}
              localFormat={localFormat}
              isDisabled={hasActiveRun}
              onSelect={({ name, location }) => navigation.navigate('Restore', { name, location })}
            />
          </View>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  headerButton: { paddingHorizontal: 0 },
});
