import { StyleSheet } from 'react-native';

import { useSettings } from '@/features/core';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Figure } from '@/shared/components/Figure';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import type { RunTotals } from '@/shared/domain/runs/run';
import { describeSaveableLimits } from '@/shared/domain/runs/saveable';
import { ROUNDING_TOLERANCE_METERS } from '@/shared/domain/runs/timeline';
import { SHORT_UNITS, toShortDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

interface ShortRunSummaryProps {
  totals: RunTotals;
  /** True if the run is only paused, and Back returns to it. */
  isResumable: boolean;
  onDiscard: () => void;
  /** Given for a watch run that measured no distance. */
  onTypeDistance?: () => void;
}

export function ShortRunSummary(props: ShortRunSummaryProps) {
  const { totals, isResumable, onDiscard, onTypeDistance } = props;
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  // Rounding down keeps 99.6 m from reading as the 100 m that can be saved.
  const distance = formatter.formatNumber(
    Math.floor(toShortDistance(totals.distanceMeters + ROUNDING_TOLERANCE_METERS, units)),
  );
  return (
    <StackScreen
      title="Run summary"
      footer={
        <>
          {onTypeDistance && (
            <Button label="Type the distance" icon="edit-3" size="large" onPress={onTypeDistance} />
          )}
          <Button
            label="Discard"
            icon="trash-2"
            variant="danger"
            size="large"
            onPress={onDiscard}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          motif="runs"
          title={onTypeDistance ? 'No distance recorded' : 'Too short to save'}
          message={
            onTypeDistance
              ? 'Your watch may have had no GPS. Type the distance to keep this run.'
              : describeSaveableLimits(units)
          }
        >
          <Card style={styles.figures}>
            <Figure
              value={distance}
              unit={SHORT_UNITS[units]}
              label="Distance"
              isCentered
              style={styles.figure}
            />
            <Figure
              value={formatDuration(totals.movingSeconds)}
              label="Moving time"
              isCentered
              style={styles.figure}
            />
          </Card>
          {isResumable && (
            <Text variant="detail" color="textSecondary" isCentered style={styles.hint}>
              Not done yet? Go back to carry on.
            </Text>
          )}
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', marginTop: SPACING.sm },
  hint: { marginTop: SPACING.lg },
  figure: { flex: 1 },
});
