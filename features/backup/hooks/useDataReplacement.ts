import { useServices } from '@/features/core';
import { showToast, useToastStore } from '@/shared/components/overlays/toastStore';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/**
 * Returns a function that runs `replaceData` (an erase or a restore), then opens Today. First it
 * discards whatever could write the old data back: Undo toasts, and the tabs' unsaved text.
 */
export function useDataReplacement() {
  const navigation = useStackNavigation();
  const { haptics } = useServices().adapters;

  /** Resolves after the old tabs unmount, so that their last autosave precedes the replacement. */
  function remountTabs(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('state', () => {
        unsubscribe();
        resolve();
      });
      const { index, routes } = navigation.getState();
      const stackRoutes = routes.slice(1).map(({ key, name, params }) => ({ key, name, params }));
      navigation.reset({ index, routes: [{ name: 'Tabs' }, ...stackRoutes] });
    });
  }

  return async (replaceData: () => Promise<void>, successMessage: string): Promise<void> => {
    await remountTabs();
    useToastStore.setState({ toasts: [] });
    await replaceData();
    haptics.playFeedback('success');
    showToast(successMessage);
    if (navigation.isFocused()) {
      navigation.popToTop();
    }
  };
}
