import { useExclusiveWrite, useLiveQuery, useServices } from '@/features/core';
import { loadRunDetail } from '@/repositories/runs/runDetail';
import { shareRunGpx } from '@/services/activityFiles/shareRunGpx';
import { ActionMenu, type MenuAction } from '@/shared/components/overlays/ActionMenu';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { StackScreen } from '@/shared/components/StackScreen';
import type { ScreenProps } from '@/shared/types/navigation';

import { RunFallback } from '../components/RunFallback';
import { RunOverview } from '../components/RunOverview';
import { deleteRunWithToast } from '../deleteRunWithToast';
import { getRunTitle } from '../runText';

const EXPORT_FAILURE_MESSAGE = 'The GPX file couldn’t be shared. Try again.';

export function RunDetailScreen({ navigation, route }: ScreenProps<'RunDetail'>) {
  const { runId } = route.params;
  const services = useServices();
  const runExclusiveWrite = useExclusiveWrite();
  const query = useLiveQuery(loadRunDetail, runId);
  const detail = query.data;

  if (!detail) {
    return <RunFallback title="Run" query={query} />;
  }

  async function confirmDelete() {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this run?',
      message:
        'It will no longer count in your totals or personal bests. It stays in Recently deleted for 30 days.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed && (await runExclusiveWrite(() => deleteRunWithToast(services, runId)))) {
      navigation.goBack();
    }
  }

  const actions: (MenuAction | false)[] = [
    {
      label: 'Edit run',
      subtitle: 'Name, note, how it felt, run or walk',
      icon: 'edit-3',
      onPress: () => navigation.navigate('RunEditor', { runId }),
    },
    detail.profile.length > 0 && {
      label: 'Trim the end',
      subtitle: detail.isTrimmed
        ? 'Move the end, or bring the whole run back'
        : 'For a run that was left recording',
      icon: 'scissors',
      onPress: () => navigation.navigate('RunTrim', { runId }),
    },
    detail.route !== null && {
      label: 'Export GPX',
      subtitle: 'A file with the exact route, for other apps',
      icon: 'upload',
      onPress: () =>
        void runExclusiveWrite(() => shareRunGpx(services, runId), EXPORT_FAILURE_MESSAGE),
    },
    {
      label: 'Delete run',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => void confirmDelete(),
    },
  ];

  return (
    <StackScreen
      title={getRunTitle(detail.run)}
      isAboveRoute={detail.route !== null}
      actions={
        <ActionMenu title="Run options" actions={actions.filter((action) => action !== false)} />
      }
    >
      <RunOverview detail={detail} />
    </StackScreen>
  );
}
