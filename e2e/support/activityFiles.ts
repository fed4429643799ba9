import { createSampleTrack, type SampleOptions } from '../../dev/samples/sampleTrack';
import type { AppDriver } from './AppDriver';

/** Returns the tracks of a file with one run, which starts on `day` of January 2027 at 07:00. */
export function createTracks(day: number, options: SampleOptions = {}) {
  return [createSampleTrack({ startedAt: Date.UTC(2027, 0, day, 7), ...options })];
}

export async function openImportScreen(app: AppDriver) {
  await app.openTab('Run');
  await app.tapButton('Add runs');
  await app.tapDialogButton(/^Import runs/);
}

/** Taps `buttonName`, and picks one file for each entry of `contentsByName`. */
export async function pickFiles(app: AppDriver, contentsByName, buttonName = 'Choose files') {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.tapButton(buttonName);
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await chooserPromise).setFiles(files);
}

/** Suspends the reading of the picked file at `fileIndex`, and returns the function that resumes it. */
export async function suspendFileRead(app: AppDriver, fileIndex: number) {
  await app.page.evaluate((index) => {
    const { filePicker } = globalThis.devTools.adapters;
    const { pickFiles: pickOriginalFiles } = filePicker;
    const resumed = new Promise((resolve) => (globalThis.resumeFileRead = resolve));
    filePicker.pickFiles = async (options) => {
      filePicker.pickFiles = pickOriginalFiles;
      const files = await pickOriginalFiles(options);
      const readBytes = (...range) => resumed.then(() => files[index].readBytes(...range));
      return files.with(index, { ...files[index], readBytes });
    };
  }, fileIndex);
  return () => app.page.evaluate(() => globalThis.resumeFileRead());
}

export async function openFromOtherApp(app: AppDriver, name: string, content: Uint8Array) {
  await app.page.evaluate(
    ([fileName, bytes]) =>
      globalThis.devTools.adapters.incomingFiles.openFiles({ [fileName]: Uint8Array.from(bytes) }),
    [name, [...content]],
  );
}
