import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';

interface JobProgressProps {
  label: string;
  percent: number;
  onCancel: () => void;
}

/** Replaces a screen's main button while its job runs. */
export function JobProgress({ label, percent, onCancel }: JobProgressProps) {
  return (
    <View style={styles.container}>
      <View style={styles.progress}>
        <View style={styles.caption}>
          <Text variant="label" aria-live="polite" style={styles.label}>
            {label}
          </Text>
          <Text variant="detail" color="textSecondary" isTabular>{`${percent}%`}</Text>
        </View>
        <ProgressBar fraction={percent / 100} accessibilityLabel={label} />
      </View>
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
  caption: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
