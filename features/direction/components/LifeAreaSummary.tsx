import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatWeekProgress } from '../formatWeekProgress';
import { AreaRing } from './AreaRing';

/** The top of a life area's screen. */
export function LifeAreaSummary({ area }: { area: LifeAreaProgress }) {
  const { formatter } = useLocalContext();
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <AreaRing area={area} size={64} />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {area.name}
          </Text>
          <Text variant="detail" color="textSecondary" isTabular>
            {formatWeekProgress(area, formatter)}
          </Text>
        </View>
      </View>
      {area.description !== null && <Text>{area.description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, paddingTop: SPACING.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});
