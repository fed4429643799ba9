import { useExclusiveWrite, useServices, useSettings } from '@/features/core';
import { keepOverlappingRuns } from '@/repositories/runs/runOverlaps';
import { Banner } from '@/shared/components/Banner';
import { showDialog } from '@/shared/components/overlays/dialogStore';
import type { Run } from '@/shared/domain/runs/run';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { deleteRunWithToast } from '../deleteRunWithToast';
import { describeTotals, SOURCE_NAMES } from '../runText';

/** Offers to remove one of two runs that were recorded at the same time. */
export function OverlapBanner({ run, otherRun }: { run: Run; otherRun: Run }) {
  const services = useServices();
  const navigation = useStackNavigation();
  const runExclusiveWrite = useExclusiveWrite();
  const { units } = useSettings();
  const { formatter } = useLocalContext();

  function describeRun(describedRun: Run) {
    return `${describeTotals(describedRun, units, formatter)} (${SOURCE_NAMES[describedRun.source]})`;
  }

  async function chooseRunToRemove() {
    const runId = await showDialog({
      title: 'Remove which run?',
      message: `This one: ${describeRun(run)}\nThe other: ${describeRun(otherRun)}`,
      choices: [
        { value: run.id, label: 'Remove this one', variant: 'danger' },
        { value: otherRun.id, label: 'Remove the other', variant: 'danger' },
      ],
    });
    const isRemoved =
      runId !== null && (await runExclusiveWrite(() => deleteRunWithToast(services, runId)));
    if (isRemoved && runId === run.id) {
      navigation.popTo('Tabs', { screen: 'Run' });
    }
  }

  return (
    <Banner
      tone="warning"
      icon="copy"
      title="Recorded twice?"
      message={`You have another run at this time: ${describeRun(otherRun)}.`}
      actions={[
        { label: 'Remove one', onPress: () => void chooseRunToRemove() },
        {
          label: 'Keep both',
          onPress: () =>
            void runExclusiveWrite(() => keepOverlappingRuns(services, run.id, otherRun.id)),
        },
      ]}
    />
  );
}
