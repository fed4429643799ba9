import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';

import type { Autosave } from './useAutosave';

/** Holds an autosaving screen open after a failed save, until a retry works or the user discards. */
export function useFlushBeforeExit(autosave: Autosave, isEnabled = true): void {
  const navigation = useNavigation();

  async function confirmExit() {
    return (
      (await autosave.flush()) ||
      confirmDestructiveAction({
        title: 'Your last changes aren’t saved',
        message: 'Free up some space on your phone, then try again.',
        confirmLabel: 'Leave without saving',
        cancelLabel: 'Keep editing',
      })
    );
  }

  // iOS reverses a back swipe on a screen that prevents removal, so a saved screen does not.
  usePreventRemove(isEnabled && autosave.hasPendingSave, ({ data }) => {
    void confirmExit().then((isConfirmed) => {
      if (isConfirmed) {
        autosave.cancel();
        navigation.dispatch(data.action);
      }
    });
  });
}
