import { StyleSheet } from 'react-native';

import { useLiveQuery, useServices, useSettings } from '@/features/core';
import { loadFirstRecordDate } from '@/repositories/backup/firstRecordDate';
import type { BackupFailureCode, BackupState } from '@/services/backup/automatic/backupState';
import { Banner } from '@/shared/components/Banner';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { isBackupReminderDue } from '@/shared/domain/backup/backupReminder';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { FAILURE_TEXTS, RECOVERY_LABELS } from '../backupText';
import { useBackups } from '../hooks/useBackups';

function FailureLine({ failureCode }: { failureCode: BackupFailureCode }) {
  const { isBackingUp, ...actions } = useBackups();
  const { title, message, recoveryAction } = FAILURE_TEXTS[failureCode];
  return (
    <Touchable
      accessibilityLabel={`${title}. ${RECOVERY_LABELS[recoveryAction]}`}
      accessibilityHint={message}
      disabled={isBackingUp}
      onPress={() => void actions[recoveryAction]()}
      style={styles.line}
    >
      <Icon name="alert-circle" size={16} color="warning" />
      <Text variant="detail" color="textSecondary" style={styles.lineText}>
        {title}
      </Text>
      <Text variant="label" color="accentText">
        {isBackingUp ? 'Backing up…' : RECOVERY_LABELS[recoveryAction]}
      </Text>
    </Touchable>
  );
}

function Reminder({ state: { lastBackup, reminderAnsweredAt } }: { state: BackupState }) {
  const { backups } = useServices();
  const navigation = useStackNavigation();
  const { today, timeZone } = useLocalContext();
  const { lastExportAt } = useSettings();
  // `useLiveQuery` logs a failed read, and Today is better without the reminder than with an error.
  const firstRecordDate = useLiveQuery(loadFirstRecordDate).data ?? null;
  const postponingTimes = [lastBackup?.createdAt ?? null, lastExportAt, reminderAnsweredAt];

  function openBackups() {
    navigation.navigate('Backups');
    void backups.answerReminder();
  }

  return (
    isBackupReminderDue({ today, timeZone, firstRecordDate, postponingTimes }) && (
      <Banner
        tone="accentText"
        icon="shield"
        title="Keep a copy of your data?"
        message="If this phone is lost, what’s on it goes too. Daystride can save a copy every day."
        actions={[
          { label: 'Set up backups', onPress: openBackups },
          { label: 'Not now', onPress: () => void backups.answerReminder() },
        ]}
      />
    )
  );
}

/** For Today: why automatic backups fail, or the rare offer to set them up. Usually nothing. */
export function BackupStatusLine() {
  const { state } = useBackups();
  if (!state.isEnabled) {
    return <Reminder state={state} />;
  }
  return state.failureCode && <FailureLine failureCode={state.failureCode} />;
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineText: { flex: 1 },
});
