import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { SPACING } from '@/shared/constants/layout';

interface ExplanationRowProps {
  title: string;
  explanation: string;
  icon: IconName;
  color: string;
  tileSize?: number;
}

/** Unlike the subtitle of a `ListRow`, the explanation is never truncated. */
export function ExplanationRow({ title, explanation, icon, color, tileSize }: ExplanationRowProps) {
  return (
    <View accessible style={styles.row}>
      <Tile icon={icon} color={color} size={tileSize} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {explanation}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
