import { StyleSheet, View } from 'react-native';

import { runWrite, useServices } from '@/features/core';
import type { PlanOverview } from '@/repositories/racePlan/planOverview';
import { keepRacePlan, movePlanRun } from '@/repositories/racePlan/planWrites';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { showToast } from '@/shared/components/overlays/toastStore';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import type { MoveSuggestion } from '@/shared/domain/racePlan/adaptation';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { usePlanText } from '../usePlanText';

function MoveOffer({ run, toDate, busyTaskCount, freeTaskCount }: MoveSuggestion) {
  const services = useServices();
  const { formatter } = useLocalContext();
  const { formatDay } = usePlanText();
  const describeLoad = (taskCount: number) =>
    taskCount === 0 ? 'is free' : `has ${formatter.formatCount(taskCount, 'task')}`;

  async function moveRun() {
    if (await runWrite(() => movePlanRun(services, run.taskId, toDate))) {
      showToast(`Moved to ${formatter.formatDate(toDate, 'long')}`, {
        label: 'Undo',
        onPress: () => void runWrite(() => movePlanRun(services, run.taskId, run.date)),
      });
    }
  }

  return (
    <Card style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{`${formatDay(run.date)} ${describeLoad(busyTaskCount)}`}</Text>
        <Text variant="caption" color="textSecondary">
          {`${formatDay(toDate)} ${describeLoad(freeTaskCount)}.`}
        </Text>
      </View>
      <Button
        label={run.kind === 'long' ? 'Move long run' : 'Move intervals'}
        variant="tonal"
        onPress={() => void moveRun()}
      />
    </Card>
  );
}

function RebuildOffer() {
  const services = useServices();
  const navigation = useStackNavigation();
  return (
    <Banner
      tone="accentText"
      icon="refresh-cw"
      title="Last week went another way"
      message="That happens. The rest of the plan can start again from what you really ran."
      actions={[
        { label: 'Rebuild the plan', onPress: () => navigation.navigate('RacePlanEditor', {}) },
        { label: 'Keep it', onPress: () => void runWrite(() => keepRacePlan(services)) },
      ]}
    />
  );
}

/** The one change that the plan proposes now, if any. */
export function PlanOffers({ overview }: { overview: PlanOverview }) {
  if (overview.hasMissedWeek) {
    return <RebuildOffer />;
  }
  return overview.moveSuggestion && <MoveOffer {...overview.moveSuggestion} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1 },
});
