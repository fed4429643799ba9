import { View } from 'react-native';

import type { BackupFailureCode, BackupState } from '@/services/backup/automatic/backupState';
import { PALETTE } from '@/shared/constants/colors';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { describeInstant, FAILURE_TEXTS, type LocalFormat } from '../backupText';
import { Introduction, type IntroductionProps } from './Introduction';

interface BackupHeadlineProps {
  state: BackupState;
  isBackingUp: boolean;
  failureCode: BackupFailureCode | null;
  isLastBackupMissing: boolean;
}

function getHeadline(props: BackupHeadlineProps, localFormat: LocalFormat): IntroductionProps {
  const { state, isBackingUp, failureCode, isLastBackupMissing } = props;
  const { directoryName, lastBackup } = state;
  const warning = { icon: 'alert-triangle', color: PALETTE.amber.light } as const;
  const normal = { icon: 'shield', color: PALETTE.green.light } as const;
  if (directoryName === null) {
    const message = 'Choose a folder once, and Daystride saves a copy there every day.';
    return { ...normal, title: 'Keep your data safe', message };
  }
  if (isBackingUp) {
    const message = 'You can keep using Daystride.';
    return { ...normal, icon: 'refresh-cw', title: 'Backing up…', message };
  }
  if (failureCode) {
    const { title, message } = FAILURE_TEXTS[failureCode];
    const history = lastBackup
      ? `Last backed up ${describeInstant(lastBackup.createdAt, localFormat)}.`
      : 'There is no backup yet.';
    return { ...warning, title, message: `${message}\n${history}` };
  }
  if (!lastBackup) {
    const message = 'The first one is made once there is something to keep, outside a run.';
    return { ...normal, title: 'No backup from this phone yet', message };
  }
  const timeText = describeInstant(lastBackup.createdAt, localFormat);
  if (isLastBackupMissing) {
    const message = `The one made ${timeText} is no longer in the folder. Back up now to replace it.`;
    return { ...warning, title: 'The last backup is gone', message };
  }
  const countText = localFormat.formatter.formatCount(lastBackup.recordCount, 'record');
  return {
    ...normal,
    title: `Backed up ${timeText}`,
    message: `Checked after writing: ${countText}`,
  };
}

/** Says what state the backups are in. */
export function BackupHeadline(props: BackupHeadlineProps) {
  const headline = getHeadline(props, useLocalContext());
  return (
    <View aria-live="polite" collapsable={false}>
      <Introduction {...headline} />
    </View>
  );
}
