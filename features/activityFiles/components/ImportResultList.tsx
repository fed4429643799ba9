import { StyleSheet, View } from 'react-native';

import { RunRow } from '@/features/runs';
import { Divider } from '@/shared/components/Divider';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { PALETTE } from '@/shared/constants/colors';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { THUMBNAIL_SIZE } from '@/shared/domain/runs/thumbnail';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import type { FileResult, ImportProgress } from '../hooks/useRunImport';
import { filterByStatus, STATUS_LABELS } from '../importStatuses';
import { ExplanationRow } from './ExplanationRow';
import { ImportSummary } from './ImportSummary';

/** Rejections come first, because only they need the user's attention. */
const SECTION_ORDER = ['rejected', 'imported', 'skipped'] as const;

function ResultRow({ result }: { result: FileResult }) {
  const { formatter } = useLocalContext();
  switch (result.status) {
    case 'imported':
      return <RunRow run={result.run} />;
    case 'rejected':
      return (
        <ExplanationRow
          title={result.fileName}
          explanation={result.reason}
          icon="alert-triangle"
          color={PALETTE.amber.light}
          tileSize={THUMBNAIL_SIZE}
        />
      );
    case 'skipped': {
      const { date, minuteOfDay } = result.localStart;
      return (
        <ExplanationRow
          title={result.fileName}
          explanation={`You already have this run: ${formatter.formatDate(date, 'short')}, ${formatter.formatTime(minuteOfDay)}.`}
          icon="copy"
          color={PALETTE.slate.light}
          tileSize={THUMBNAIL_SIZE}
        />
      );
    }
  }
}

export function ImportResultList({ progress }: { progress: ImportProgress }) {
  const results = SECTION_ORDER.flatMap((status) => filterByStatus(progress.results, status));
  const rows = results.map((result, index) => ({
    result,
    isFirstOfSection: result.status !== results[index - 1]?.status,
  }));
  return (
    <RecyclerList
      data={rows}
      getItemType={({ result }) => result.status}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ImportSummary progress={progress} />}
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
