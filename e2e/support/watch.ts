import type { AppDriver } from './AppDriver';

export async function sendWatchFile(app: AppDriver, payload) {
  await app.page.evaluate(async (text) => {
    const { adapters, loadServices } = globalThis.devTools;
    adapters.watchInbox.addFile(`${adapters.generateId()}.json`, text);
    await (await loadServices()).watchReceiver.waitUntilIdle();
  }, JSON.stringify(payload));
}
