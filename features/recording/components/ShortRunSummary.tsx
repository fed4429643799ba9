import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Figure } from '@/shared/components/Figure';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { formatDuration } from '@/shared/domain/formatter';
import type { RunTotals } from '@/shared/domain/runs/run';
import { UNSAVEABLE_MESSAGE } from '@/shared/domain/runs/saveable';
import { ROUNDING_TOLERANCE_METERS } from '@/shared/domain/runs/timeline';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

interface ShortRunSummaryProps {
  totals: RunTotals;
  /** True if the run is only paused, and Back returns to it. */
  isResumable: boolean;
  onDiscard: () => void;
}

export function ShortRunSummary({ totals, isResumable, onDiscard }: ShortRunSummaryProps) {
  const { formatter } = useLocalContext();
  // Rounding down keeps 99.6 m from reading as the 100 m that can be saved.
  const meters = formatter.formatNumber(
    Math.floor(totals.distanceMeters + ROUNDING_TOLERANCE_METERS),
  );
  return (
    <StackScreen
      title="Run summary"
      footer={
        <Button label="Discard" icon="trash-2" variant="danger" size="large" onPress={onDiscard} />
      }
    >
      <ScrollContent style={styles.content}>
        <View>
          <EmptyState timeOfDay="evening" title="Too short to save" message={UNSAVEABLE_MESSAGE} />
          <Card style={styles.figures}>
            <Figure value={meters} unit="m" label="Distance" isCentered style={styles.figure} />
            <Figure
              value={formatDuration(totals.movingSeconds)}
              label="Moving time"
              isCentered
              style={styles.figure}
            />
          </Card>
        </View>
        {isResumable && (
          <Text variant="detail" color="textSecondary" isCentered>
            Not done yet? Go back to carry on.
          </Text>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  figures: { flexDirection: 'row' },
  figure: { flex: 1 },
});
