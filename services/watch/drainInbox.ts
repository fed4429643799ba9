import type { InboxFile, WatchInbox } from '@/shared/types/watch';
import { logError } from '@/shared/utils/errors';

import { MAX_PAYLOAD_BYTES, parseWatchPayload, type ParsedPayload } from './watchPayload';
import type { WatchTransfer } from './watchTransfer';

export type InboxErrorCode = 'invalid' | 'newerVersion' | 'notSaved';

async function readPayload(file: InboxFile): Promise<ParsedPayload> {
  return file.sizeBytes > MAX_PAYLOAD_BYTES
    ? { status: 'invalid', cause: `sizeBytes ${file.sizeBytes} exceeds ${MAX_PAYLOAD_BYTES}` }
    : parseWatchPayload(await file.readText());
}

async function receiveFile(
  file: InboxFile,
  transfer: WatchTransfer,
): Promise<InboxErrorCode | null> {
  const payload = await readPayload(file);
  switch (payload.status) {
    case 'valid':
      await transfer.onRunReceived(payload.run);
      // If this fails, the next drain finds a duplicate and deletes the file then.
      await file.delete().catch(logError);
      return null;
    case 'invalid':
      console.warn(`Watch file ${file.name} is invalid: ${payload.cause}`);
      await file.moveFileToInvalidDirectory().catch(logError);
      return 'invalid';
    case 'newerVersion':
      // The file stays in the inbox for the version of the app that can read it.
      return 'newerVersion';
  }
}

/** Passes each inbox file to `transfer`. A file with an error blocks no other. */
export async function drainInbox(
  inbox: WatchInbox,
  transfer: WatchTransfer,
  onError: (fileName: string, errorCode: InboxErrorCode) => void,
): Promise<void> {
  for (const file of await inbox.listFiles()) {
    const errorCode = await receiveFile(file, transfer).catch((error: unknown) => {
      logError(error);
      return 'notSaved' as const;
    });
    if (errorCode) {
      onError(file.name, errorCode);
    }
  }
}
