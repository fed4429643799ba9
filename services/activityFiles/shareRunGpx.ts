import { loadRunTrack } from '@/repositories/runs/runRows';
import type { Services } from '@/services/createServices';
import { UserError } from '@/shared/utils/errors';

import { formatGpx } from './formatGpx';

/** Opens the share sheet with the run's route as a GPX file, without a trimmed end. */
export async function shareRunGpx(services: Services, runId: string): Promise<void> {
  const { run, ...track } = await loadRunTrack(services, runId);
  if (track.points.length === 0) {
    throw new UserError('This run has no GPS route to export.');
  }
  await services.adapters.fileSharing.shareFile({
    name: `daystride-run-${run.date}.gpx`,
    mimeType: 'application/gpx+xml',
    async writeContent(append) {
      for (const chunk of formatGpx(run, track)) {
        await append(chunk);
      }
    },
  });
}
