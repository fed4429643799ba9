import { useLiveQuery } from '@/features/core';
import { loadRecordCounts } from '@/repositories/backup/recordCounts';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { PALETTE } from '@/shared/constants/colors';
import type { BackupSummary } from '@/shared/domain/backup/backupFormat';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { Introduction } from './Introduction';
import { RecordCountTable } from './RecordCountTable';

/** Compares a backup's record counts with those on the phone. */
export function BackupPreview({ summary }: { summary: BackupSummary }) {
  const { formatter, timeZone } = useLocalContext();
  const countsQuery = useLiveQuery(loadRecordCounts);
  const { date, minuteOfDay } = toLocalDateTime(summary.exportedAt, timeZone);
  const exportTime = `${formatter.formatDate(date, 'dayMonth')} at ${formatter.formatTime(minuteOfDay)}`;
  return (
    <>
      <Introduction
        icon="file-text"
        color={PALETTE.blue.light}
        title="Restore this backup?"
        message={`Exported on ${exportTime}. It replaces everything on this phone, and that can’t be undone.`}
      />
      {countsQuery.data ? (
        <RecordCountTable
          columns={[
            { heading: 'Phone', counts: countsQuery.data },
            { heading: 'Backup', counts: summary.counts },
          ]}
        />
      ) : (
        <QueryFallback query={countsQuery} />
      )}
    </>
  );
}
