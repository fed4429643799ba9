import { showDeletionToast } from '@/features/core';
import { deleteRun } from '@/repositories/runs/runWrites';
import type { Services } from '@/services/createServices';

function getDeletionMessage(runCount: number): string {
  return runCount === 1 ? 'Run deleted' : `${runCount} runs deleted`;
}

export async function deleteRunWithToast(services: Services, runId: string): Promise<void> {
  showDeletionToast(services, await deleteRun(services, runId), getDeletionMessage);
}
