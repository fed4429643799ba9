import { Fragment } from 'react';
import { View } from 'react-native';

import { useExclusiveWrite, useQueryOnce, useServices } from '@/features/core';
import { loadPlanPreview, saveRacePlan } from '@/repositories/racePlan/planWrites';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { isInRange, listPlanWeeks } from '@/shared/domain/racePlan/planWeeks';
import type { ScheduledRun } from '@/shared/domain/racePlan/racePlan';
import type { PlanRequest } from '@/shared/domain/racePlan/readiness';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { PlanChart } from '../components/PlanChart';
import { PlanHeading } from '../components/PlanHeading';
import { PreviewWeekRow } from '../components/PreviewWeekRow';
import { usePlanText } from '../usePlanText';

function PlanPreview({ request, runs }: { request: PlanRequest; runs: ScheduledRun[] }) {
  const { formatter } = useLocalContext();
  const { formatDistance } = usePlanText();
  const weeks = listPlanWeeks(request, runs);
  const comingRuns = runs.filter(({ date }) => date >= request.resumeDate);
  const comingWeeks = weeks.filter(({ endDate }) => endDate >= request.resumeDate);
  const peakMeters = Math.max(...comingWeeks.map(({ plannedMeters }) => plannedMeters));

  return (
    <ScrollContent>
      <PlanHeading
        plan={request}
        subtitle={`${formatter.formatCount(comingRuns.length, 'run')}, each a task on its day`}
      />
      <PlanChart
        title={formatter.formatCount(weeks.length, 'week')}
        summary={`Peak ${formatDistance(peakMeters)}`}
        weeks={weeks}
      />
      <Text variant="caption" color="textSecondary">
        This plan is general guidance, not medical advice. Rest when something hurts.
      </Text>
      <View>
        <SectionHeader title="Week by week" />
        {comingWeeks.map((week, index) => (
          <Fragment key={week.weekNumber}>
            {index > 0 && <Divider />}
            <PreviewWeekRow week={week} runs={runs.filter(({ date }) => isInRange(date, week))} />
          </Fragment>
        ))}
      </View>
    </ScrollContent>
  );
}

export function RacePlanPreviewScreen({ route, navigation }: ScreenProps<'RacePlanPreview'>) {
  const { request } = route.params;
  const services = useServices();
  const runExclusiveWrite = useExclusiveWrite();
  const runs = useQueryOnce(loadPlanPreview, request);

  async function savePlan() {
    if (await runExclusiveWrite(() => saveRacePlan(services, request))) {
      navigation.popToTop();
      navigation.navigate('RacePlan');
    }
  }

  return (
    <StackScreen
      title="Preview"
      footer={
        runs.data && (
          <Button
            label={request.isRebuild ? 'Use this plan' : 'Create plan'}
            icon="check"
            size="large"
            onPress={() => void savePlan()}
          />
        )
      }
    >
      {runs.data ? (
        <PlanPreview request={request} runs={runs.data} />
      ) : (
        <QueryFallback query={runs} />
      )}
    </StackScreen>
  );
}
