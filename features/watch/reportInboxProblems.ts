import type { InboxProblem } from '@/services/watch/drainInbox';
import { showDialog } from '@/shared/components/overlays/dialogStore';

const PROBLEM_TEXTS: Record<InboxProblem, { title: string; message: string }> = {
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

/** Shows one dialog for each kind of problem. */
export function reportInboxProblems(problems: readonly InboxProblem[]): void {
  for (const problem of new Set(problems)) {
    void showDialog({
      ...PROBLEM_TEXTS[problem],
      choices: [{ value: true, label: 'OK' }],
      cancelLabel: null,
    });
  }
}
