import { StyleSheet, View } from 'react-native';

import { RUN_TILE_SIZE, RunRow } from '@/features/runs';
import { Divider } from '@/shared/components/Divider';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { PALETTE } from '@/shared/constants/colors';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { applyUtcOffset } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { useCurrentResults } from '../hooks/useCurrentResults';
import {
  filterByStatus,
  STATUS_LABELS,
  type ImportProgress,
  type ListedResult,
} from '../importProgress';
import { ExplanationRow } from './ExplanationRow';
import { ImportSummary } from './ImportSummary';

/** Rejections come first, because only they need the user's attention. */
const SECTION_ORDER = ['rejected', 'imported', 'updated', 'skipped'] as const;

function ResultRow({ result }: { result: ListedResult }) {
  const { formatter } = useLocalContext();
  switch (result.status) {
    case 'imported':
    case 'updated':
      return <RunRow run={result.run} />;
    case 'rejected':
      return (
        <ExplanationRow
          title={result.fileName}
          explanation={result.reason}
          icon="alert-triangle"
          color={PALETTE.amber.light}
          tileSize={RUN_TILE_SIZE}
        />
      );
    case 'skipped': {
      const { date, minuteOfDay } = applyUtcOffset(
        result.run.startedAt,
        result.run.utcOffsetMinutes,
      );
      return (
        <ExplanationRow
          title={result.fileName}
          explanation={`You already have this run: ${formatter.formatDate(date, 'short')}, ${formatter.formatTime(minuteOfDay)}.`}
          icon="copy"
          color={PALETTE.slate.light}
          tileSize={RUN_TILE_SIZE}
        />
      );
    }
  }
}

function compareNewestFirst(first: ListedResult, second: ListedResult): number {
  return 'run' in first && 'run' in second ? second.run.startedAt - first.run.startedAt : 0;
}

export function ImportResultList({ progress }: { progress: ImportProgress }) {
  const { shownResults, allResults } = useCurrentResults(progress);
  const results = SECTION_ORDER.flatMap((status) =>
    filterByStatus(shownResults, status).sort(compareNewestFirst),
  );
  const rows = results.map((result, index) => ({
    result,
    isFirstOfSection: result.status !== results[index - 1]?.status,
  }));
  return (
    <RecyclerList
      data={rows}
      getItemType={({ result }) => result.status}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ImportSummary progress={{ ...progress, results: allResults }} />}
      renderItem={({ item: { result, isFirstOfSection } }) => (
        <>
          {isFirstOfSection ? (
            <View style={styles.sectionHeader}>
              <SectionHeader title={STATUS_LABELS[result.status]} />
            </View>
          ) : (
            <Divider />
          )}
          <ResultRow result={result} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
  sectionHeader: { paddingTop: SPACING.xl },
});
