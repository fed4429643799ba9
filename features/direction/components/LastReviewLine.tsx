import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

export function LastReviewLine({ finishedAt }: { finishedAt: number }) {
  const { timeZone, formatter } = useLocalContext();
  const { date } = toLocalDateTime(finishedAt, timeZone);
  return (
    <View style={styles.line}>
      <Icon name="check-circle" size={14} color="accentText" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {`Last review: ${formatter.formatRelativeDate(date, 'long')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
