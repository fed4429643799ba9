import { useLiveQuery } from '@/features/core';
import { loadRecordCounts } from '@/repositories/backup/recordCounts';
import type { PreparedRestore } from '@/services/backup/prepareRestore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { PALETTE } from '@/shared/constants/colors';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { describeInstant } from '../backupText';
import { Introduction } from './Introduction';
import { RecordCountTable } from './RecordCountTable';

const EFFECT_MESSAGE = 'It replaces everything on this phone, but you can go back from Backups.';

/** Compares a backup's record counts with those on the phone. */
export function BackupPreview({ restore: { createdAt, counts } }: { restore: PreparedRestore }) {
  const localFormat = useLocalContext();
  const countsQuery = useLiveQuery(loadRecordCounts);
  const origin = createdAt === null ? '' : `Made ${describeInstant(createdAt, localFormat)}. `;
  return (
    <>
      <Introduction
        icon="file-text"
        color={PALETTE.blue.light}
        title="Restore this backup?"
        message={origin + EFFECT_MESSAGE}
      />
      {countsQuery.data ? (
        <RecordCountTable
          columns={[
            { heading: 'Phone', counts: countsQuery.data },
            { heading: 'Backup', counts },
          ]}
        />
      ) : (
        <QueryFallback query={countsQuery} />
      )}
    </>
  );
}
