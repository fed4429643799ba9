import { createTestServices } from '@/dev/testing/createTestServices';
import { useToastStore } from '@/shared/components/overlays/toastStore';

import { showLinkedTaskToast } from '../showLinkedTaskToast';

it.each([
  ['completed', '2027-01-11', 'Checked off “Long run”'],
  ['completed', '2027-01-10', 'Checked off Sunday’s “Long run”'],
  ['completed', '2027-01-01', 'Checked off “Long run” of 1 Jan'],
  ['offered', '2027-01-10', 'Count this as Sunday’s “Long run”?'],
  ['reopened', '2027-01-11', '“Long run” is open again'],
] as const)('words a task that is %s and due on %s', async (status, dueDate, expectedMessage) => {
  const record = { kind: 'run', id: 'run' } as const;

  showLinkedTaskToast(await createTestServices(), [
    { id: 'task', title: 'Long run', dueDate, status, record },
  ]);

  expect(useToastStore.getState().toasts.at(-1)?.message).toBe(expectedMessage);
});
