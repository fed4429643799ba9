import { useLiveQuery } from '@/features/core';
import { loadHasRecords } from '@/repositories/backup/recordCounts';
import { Button } from '@/shared/components/Button';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** For an empty Today. Shows nothing once the app has any record. */
export function RestoreBackupButton() {
  const navigation = useStackNavigation();
  const isAppEmpty = useLiveQuery(loadHasRecords).data === false;
  return (
    isAppEmpty && (
      <Button
        label="Restore a backup"
        variant="plain"
        onPress={() => navigation.navigate('Restore')}
      />
    )
  );
}
