import type { InboxErrorCode } from '@/services/watch/drainInbox';
import { showDialog } from '@/shared/components/overlays/dialogStore';

const INBOX_ERROR_TEXTS: Record<InboxErrorCode, { title: string; message: string }> = {
  invalid: {
    title: 'A watch run couldn’t be read',
    message: 'The file from your watch is damaged and was set aside. Your other runs are safe.',
  },
  newerVersion: {
    title: 'Update Daystride',
    message: 'A run from your watch needs a newer version of this app. It appears once you update.',
  },
  notSaved: {
    title: 'A watch run isn’t saved yet',
    message: 'Check that your phone has free space. Daystride tries again each time you open it.',
  },
};

/** Shows one dialog for each error code. */
export function reportInboxErrors(errorCodes: readonly InboxErrorCode[]): void {
  for (const errorCode of new Set(errorCodes)) {
    void showDialog({
      ...INBOX_ERROR_TEXTS[errorCode],
      choices: [{ value: true, label: 'OK' }],
      cancelLabel: null,
    });
  }
}
