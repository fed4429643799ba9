import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { SPACING } from '@/shared/constants/layout';
import type { SeriesListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { formatDateInSentence } from '../formatDateInSentence';
import { SummaryButton } from './SummaryButton';

/** A repeating task with its next date. Opens the editor on the series. */
export function SeriesRow({ series }: { series: SeriesListItem }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const nextDateText = `Next: ${formatDateInSentence(series.nextDate, formatter)}`;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="repeat" size={18} color="accentText" />
      </View>
      <SummaryButton
        summary={series}
        detail={nextDateText}
        onPress={() => navigation.navigate('TaskEditor', { seriesId: series.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: SPACING.xxl, marginRight: SPACING.md, alignItems: 'center' },
});
