import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Figure } from '@/shared/components/Figure';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import type { ImportProgress } from '../hooks/useRunImport';
import { filterByStatus, STATUS_LABELS } from '../importStatuses';

const STATUSES = ['imported', 'skipped', 'rejected'] as const;

function useHeadline({ fileCount, finishedFileCount, currentFileName, results }: ImportProgress) {
  const { formatter } = useLocalContext();
  const { units } = useSettings();
  if (currentFileName !== null) {
    const title = `Importing ${finishedFileCount + 1} of ${fileCount}`;
    return { title, detail: currentFileName, icon: 'download', color: PALETTE.green } as const;
  }
  const runs = results.flatMap((result) => (result.status === 'imported' ? [result.run] : []));
  const fileText = formatter.formatCount(finishedFileCount, 'file');
  if (runs.length === 0) {
    const detail = `${fileText} checked`;
    return { title: 'No new runs', detail, icon: 'info', color: PALETTE.slate } as const;
  }
  const meters = runs.reduce((sum, run) => sum + run.distanceMeters, 0);
  return {
    title: `${formatter.formatCount(runs.length, 'run')} imported`,
    detail: `${formatter.formatNumber(toUnitDistance(meters, units), 1)} ${units} · ${fileText} checked`,
    icon: 'check',
    color: PALETTE.green,
  } as const;
}

export function ImportSummary({ progress }: { progress: ImportProgress }) {
  const { formatter } = useLocalContext();
  const { title, detail, icon, color } = useHeadline(progress);
  const isImporting = progress.currentFileName !== null;

  useEffect(() => {
    if (!isImporting) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [isImporting, title]);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Tile icon={icon} color={color.light} size={TARGET_SIZE} />
        <View style={styles.column}>
          <Text role="heading" variant="heading" isTabular>
            {title}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={isImporting ? 1 : undefined}>
            {detail}
          </Text>
        </View>
      </View>
      {isImporting ? (
        <ProgressBar
          fraction={progress.finishedFileCount / progress.fileCount}
          accessibilityLabel="Import progress"
        />
      ) : (
        <Divider />
      )}
      <View style={styles.row}>
        {STATUSES.map((status) => (
          <Figure
            key={status}
            value={formatter.formatNumber(filterByStatus(progress.results, status).length)}
            label={STATUS_LABELS[status]}
            style={styles.column}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flex: 1 },
});
