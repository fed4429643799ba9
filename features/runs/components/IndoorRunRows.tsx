import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import type { Run } from '@/shared/domain/runs/run';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

const SECONDS_PER_HOUR = 3600;
const SPEED_UNITS = { km: 'km/h', mi: 'mph' };

/** Takes the position of the chart and the splits for a run that has only totals. */
export function IndoorRunRows({ run }: { run: Run }) {
  const navigation = useStackNavigation();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const speed = (toUnitDistance(run.distanceMeters, units) * SECONDS_PER_HOUR) / run.movingSeconds;
  return (
    <View style={styles.section}>
      <RowGroup>
        <ListRow
          title="Average speed"
          value={`${formatter.formatNumber(speed, 1)} ${SPEED_UNITS[units]}`}
          leading={<Tile icon="zap" color={PALETTE.amber.light} />}
        />
        {run.source !== 'file' && (
          <ListRow
            title={run.source === 'manual' ? 'Edit distance and time' : 'Edit distance'}
            leading={<Tile icon="edit-3" color={PALETTE.green.light} />}
            onPress={() => navigation.navigate('TreadmillRunEditor', { runId: run.id })}
          />
        )}
      </RowGroup>
      <Text variant="detail" color="textSecondary">
        Only the totals were recorded, so there are no splits or personal bests.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
