import { useQueryOnce } from '@/features/core';
import { loadRun } from '@/repositories/runs/runEdits';
import type { ScreenProps } from '@/shared/types/navigation';

import { RunFallback } from '../components/RunFallback';
import { TreadmillRunForm } from '../components/TreadmillRunForm';

function StoredRunEditor({ runId }: { runId: string }) {
  const query = useQueryOnce(loadRun, runId);
  return query.data ? (
    <TreadmillRunForm run={query.data} />
  ) : (
    <RunFallback title="" isModal query={query} />
  );
}

export function TreadmillRunEditorScreen({ route }: ScreenProps<'TreadmillRunEditor'>) {
  return route.params ? (
    <StoredRunEditor runId={route.params.runId} />
  ) : (
    <TreadmillRunForm run={null} />
  );
}
