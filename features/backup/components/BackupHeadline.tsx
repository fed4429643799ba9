import { StyleSheet, View } from 'react-native';

import type { BackupFailureCode, BackupState } from '@/services/backup/automatic/backupState';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { getTint } from '@/shared/constants/colors';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

import { describeInstant, FAILURE_TEXTS, type LocalFormat } from '../backupText';

const BADGE_SIZE = 72;

interface BackupHeadlineProps {
  state: BackupState;
  isBackingUp: boolean;
  failureCode: BackupFailureCode | null;
  isLastBackupMissing: boolean;
}

interface Headline {
  icon: IconName;
  tone: 'accentText' | 'warning';
  title: string;
  message: string;
}

function getHeadline(props: BackupHeadlineProps, localFormat: LocalFormat): Headline {
  const { state, isBackingUp, failureCode, isLastBackupMissing } = props;
  const { directoryName, lastBackup } = state;
  const warning = { icon: 'alert-triangle', tone: 'warning' } as const;
  const normal = { icon: 'shield', tone: 'accentText' } as const;
  if (directoryName === null) {
    const message =
      'Choose a folder once, and Daystride saves a copy of everything there each day.';
    return { ...normal, title: 'Keep your data safe', message };
  }
  if (isBackingUp) {
    const message = 'You can keep using Daystride.';
    return { ...normal, icon: 'refresh-cw', title: 'Backing up…', message };
  }
  if (failureCode) {
    const { title, message } = FAILURE_TEXTS[failureCode];
    const history = lastBackup
      ? `The last good backup was made ${describeInstant(lastBackup.createdAt, localFormat)}.`
      : 'There is no backup yet.';
    return { ...warning, title, message: `${message} ${history}` };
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
  const { colors } = useTheme();
  const { icon, tone, title, message } = getHeadline(props, useLocalContext());
  return (
    <View aria-live="polite" collapsable={false} style={styles.container}>
      <View style={[styles.badge, { backgroundColor: getTint(colors[tone]) }]}>
        <Icon name={icon} size={32} color={tone} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
