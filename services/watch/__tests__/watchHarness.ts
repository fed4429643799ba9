import { createWatchPayload } from '@/dev/samples/watchPayloads';
import { createTestServices } from '@/dev/testing/createTestServices';

export const PAYLOAD = createWatchPayload({ segmentMeters: [600, 600] });
export const PAYLOAD_JSON = JSON.stringify(PAYLOAD);
export const SAVED_RUN = { state: 'saved', meters: 1200, seconds: 360 };

/** Launches the app, or relaunches `previousPhone`, and waits for the first drain. */
export async function launchPhone(previousPhone?) {
  const services = await (previousPhone?.services.restartApp() ?? createTestServices());
  const { watchReceiver, database } = services;
  const inbox = services.adapters.watchInbox;
  await watchReceiver.waitUntilIdle();
  return {
    services,
    inbox,
    takeAnnouncements: watchReceiver.takeAnnouncements,
    receiveFile(content, name = 'run.json') {
      inbox.addFile(name, typeof content === 'string' ? content : JSON.stringify(content));
      return watchReceiver.waitUntilIdle();
    },
    returnToForeground() {
      inbox.emitChange();
      return watchReceiver.waitUntilIdle();
    },
    selectWatchRuns: () =>
      database.read((reader) =>
        reader.getAll(
          `SELECT state, round(distanceMeters) AS meters, movingSeconds AS seconds
           FROM Run WHERE source = 'watch'`,
        ),
      ),
  };
}
