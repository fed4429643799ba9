import { useStore } from 'zustand';

import { useExclusiveWrite, useServices } from '@/features/core';

const PICK_FAILURE_MESSAGE = 'Daystride can’t use that folder. Choose another one.';

/** The state of automatic backups, and the actions that recover from a failure. */
export function useBackups() {
  const { backups } = useServices();
  const runExclusiveWrite = useExclusiveWrite();
  return {
    state: useStore(backups.state),
    isBackingUp: useStore(backups.activity, (activity) => activity.isBackingUp),
    chooseDirectory: () => runExclusiveWrite(() => backups.chooseDirectory(), PICK_FAILURE_MESSAGE),
    backUpNow: () => runExclusiveWrite(() => backups.backUpNow()),
  };
}
