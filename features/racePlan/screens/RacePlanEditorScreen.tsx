import { combineQueries, useLiveQuery, useQueryOnce } from '@/features/core';
import { loadLifeAreas } from '@/repositories/direction/lifeAreas';
import { loadPlanDefaults } from '@/repositories/racePlan/planDefaults';
import { FormFallback } from '@/shared/components/FormFallback';
import type { ScreenProps } from '@/shared/types/navigation';

import { PlanForm } from '../components/PlanForm';

export function RacePlanEditorScreen({ route }: ScreenProps<'RacePlanEditor'>) {
  const defaults = useQueryOnce(loadPlanDefaults, route.params.resumeDate ?? null);
  const lifeAreas = useLiveQuery(loadLifeAreas);
  if (!defaults.data || !lifeAreas.data) {
    return <FormFallback query={combineQueries([defaults, lifeAreas])} />;
  }
  return (
    <PlanForm
      title={defaults.data.isRebuild ? 'Rebuild the plan' : 'Train for a race'}
      defaults={defaults.data}
      lifeAreas={lifeAreas.data}
    />
  );
}
