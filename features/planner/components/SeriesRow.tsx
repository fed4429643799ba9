import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { SPACING } from '@/shared/constants/layout';
import type { SeriesListItem } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { formatDateInSentence } from '../formatDateInSentence';
import { SummaryButton } from './SummaryButton';

interface SeriesRowProps {
  series: SeriesListItem;
  /** Text that follows the next date, such as a done count. */
  detail?: string;
}

/** A repeating task with its next date. Opens the editor on the series. */
export function SeriesRow({ series, detail }: SeriesRowProps) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const nextDateText = `Next ${formatDateInSentence(series.nextDate, formatter)}`;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="repeat" size={18} color="accentText" />
      </View>
      <SummaryButton
        summary={series}
        detail={[nextDateText, detail].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('TaskEditor', { seriesId: series.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // As wide as a task row's checkbox, so that titles align in a mixed list.
  icon: { width: SPACING.xxl, marginRight: 10, alignItems: 'center' },
});
