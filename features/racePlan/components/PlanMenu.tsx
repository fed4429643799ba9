import { useState } from 'react';

import { runWrite, useServices } from '@/features/core';
import { endRacePlan } from '@/repositories/racePlan/planWrites';
import { DateSheet } from '@/shared/components/calendar/DateSheet';
import { ActionMenu, type MenuAction } from '@/shared/components/overlays/ActionMenu';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { addDays } from '@/shared/domain/localDate';
import type { RacePlan } from '@/shared/domain/racePlan/racePlan';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

export function PlanMenu({ plan }: { plan: RacePlan }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { today } = useLocalContext();
  const [isDateSheetVisible, setIsDateSheetVisible] = useState(false);

  async function endPlan() {
    const isConfirmed = await confirmDestructiveAction({
      title: 'End this plan?',
      message: 'Its open tasks are removed. Your runs, and tasks you finished or edited, stay.',
      confirmLabel: 'End plan',
    });
    if (isConfirmed && (await runWrite(() => endRacePlan(services)))) {
      navigation.popToTop();
    }
  }

  const rebuildActions: MenuAction[] = [
    {
      label: 'I’m ill or away until…',
      subtitle: 'Clear those days, and ease back in',
      icon: 'pause',
      onPress: () => setIsDateSheetVisible(true),
    },
    {
      label: 'Change the plan',
      subtitle: 'Another date, distance or running days',
      icon: 'sliders',
      onPress: () => navigation.navigate('RacePlanEditor', {}),
    },
  ];

  return (
    <>
      <ActionMenu
        title="Plan options"
        actions={[
          ...(today < plan.raceDate ? rebuildActions : []),
          {
            label: 'End this plan',
            icon: 'flag',
            isDestructive: true,
            onPress: () => void endPlan(),
          },
        ]}
      />
      <DateSheet
        title="Your last day off"
        isVisible={isDateSheetVisible}
        value={today}
        minDate={today}
        shortcutDates={[]}
        onChange={(date) => navigation.navigate('RacePlanEditor', { resumeDate: addDays(date, 1) })}
        onClose={() => setIsDateSheetVisible(false)}
      />
    </>
  );
}
