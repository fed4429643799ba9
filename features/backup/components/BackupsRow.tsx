import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { describeInstant, FAILURE_TEXTS } from '../backupText';
import { useBackups } from '../hooks/useBackups';

/** Opens the Backups screen, and shows their state. */
export function BackupsRow() {
  const navigation = useStackNavigation();
  const localFormat = useLocalContext();
  const { isEnabled, failureCode, lastBackup } = useBackups().state;

  function getSubtitle() {
    if (!isEnabled) {
      return 'Off';
    }
    if (failureCode) {
      return FAILURE_TEXTS[failureCode].title;
    }
    return lastBackup
      ? `Backed up ${describeInstant(lastBackup.createdAt, localFormat)}`
      : 'No backup yet';
  }

  return (
    <ListRow
      title="Backups"
      subtitle={getSubtitle()}
      leading={<Tile icon="shield" color={PALETTE.green.light} />}
      onPress={() => navigation.navigate('Backups')}
    />
  );
}
