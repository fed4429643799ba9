import { create } from 'zustand';

/** The root view hides the screens from screen readers while a sheet covers them. */
export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts one open sheet, and returns the function that releases it. */
export function registerOpenSheet(): () => void {
  const addToCount = (delta: number) =>
    useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));
  addToCount(1);
  return () => addToCount(-1);
}
