import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { SPACING } from '@/shared/constants/layout';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatWeekProgress } from '../formatWeekProgress';
import { WeekProgressBar } from './WeekProgressBar';

/** The top of a life area's screen. */
export function LifeAreaSummary({ area }: { area: LifeAreaProgress }) {
  const { formatter } = useLocalContext();
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Tile name={area.name} color={area.color} size={48} />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {area.name}
          </Text>
          <Text variant="detail" color="textSecondary" isTabular>
            {formatWeekProgress(area, formatter)}
          </Text>
        </View>
      </View>
      {area.totalCount > 0 && <WeekProgressBar area={area} />}
      {area.description !== null && <Text>{area.description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, paddingTop: SPACING.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});
