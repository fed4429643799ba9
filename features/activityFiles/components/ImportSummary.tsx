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
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { filterByStatus, STATUS_LABELS, type ImportProgress } from '../importProgress';
import { describeImport, describeLeftOut } from '../importText';

const TILES = {
  importing: { icon: 'download', color: PALETTE.green.light },
  stopped: { icon: 'pause', color: PALETTE.amber.light },
  changed: { icon: 'check', color: PALETTE.green.light },
  unchanged: { icon: 'info', color: PALETTE.slate.light },
} as const;

export function ImportSummary({ progress }: { progress: ImportProgress }) {
  const { formatter } = useLocalContext();
  const { units } = useSettings();
  const { state, results, fraction } = progress;
  const { kind, title, detail } = describeImport(progress, units, formatter);
  const leftOutText = describeLeftOut(progress, formatter);
  const isImporting = state === 'importing';
  const hasUpdates = results.some(({ status }) => status === 'updated');
  const statuses = hasUpdates
    ? (['imported', 'updated', 'skipped', 'rejected'] as const)
    : (['imported', 'skipped', 'rejected'] as const);

  useEffect(() => {
    if (!isImporting) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [isImporting, title]);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Tile {...TILES[kind]} size={TARGET_SIZE} />
        <View style={styles.column}>
          <Text role="heading" variant="heading" isTabular>
            {title}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={isImporting ? 1 : undefined}>
            {detail}
          </Text>
        </View>
      </View>
      {state === 'finished' ? (
        <Divider />
      ) : (
        <ProgressBar fraction={fraction} accessibilityLabel="Import progress" />
      )}
      <View style={styles.figures}>
        {statuses.map((status) => (
          <Figure
            key={status}
            value={formatter.formatNumber(filterByStatus(results, status).length)}
            label={STATUS_LABELS[status]}
            style={hasUpdates ? styles.halfColumn : styles.column}
          />
        ))}
      </View>
      {leftOutText !== null && (
        <Text variant="caption" color="textSecondary">
          {leftOutText}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flex: 1 },
  halfColumn: { flexGrow: 1, flexBasis: '40%' },
});
