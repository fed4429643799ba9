import { create } from 'zustand';

const MAX_TOAST_COUNT = 3;

export interface Toast {
  /** A new toast replaces the visible one with the same key. */
  key: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** The number of operations that this toast reports. */
  count: number;
}

interface BottomBarLayout {
  height: number;
  isAboveKeyboard: boolean;
}

interface ToastState {
  toasts: Toast[];
  bottomBars: BottomBarLayout[];
  /** The padding that scrolling content needs at its end to clear the toasts. */
  clearance: number;
}

export const useToastStore = create<ToastState>(() => ({
  toasts: [],
  bottomBars: [],
  clearance: 0,
}));

export function setToastClearance(clearance: number): void {
  useToastStore.setState({ clearance });
}

/** Returns the last style of a scroll view's content, which lets its end scroll above the toasts. */
export function useToastClearance(): { paddingBottom: number } | undefined {
  const clearance = useToastStore((state) => state.clearance);
  return clearance > 0 ? { paddingBottom: clearance } : undefined;
}

/** Keeps toasts above `bar`, and returns the function that releases it. */
export function registerBottomBar(bar: BottomBarLayout): () => void {
  useToastStore.setState(({ bottomBars }) => ({ bottomBars: [...bottomBars, bar] }));
  return () =>
    useToastStore.setState(({ bottomBars }) => ({
      bottomBars: bottomBars.filter((other) => other !== bar),
    }));
}

function addToast(toast: Toast): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ key }) => key !== toast.key), toast].slice(-MAX_TOAST_COUNT),
  }));
}

export function showToast(message: string, action?: Toast['action']): void {
  addToast({ key: message, message, action, count: 1 });
}

/** Offers Undo. Calls with one `key` merge while the toast is visible, and Undo reverts them all. */
export function showUndoToast(options: {
  key: string;
  getMessage: (count: number) => string;
  onUndo: () => void;
}): void {
  const { key, getMessage, onUndo } = options;
  const previousToast = useToastStore.getState().toasts.find((toast) => toast.key === key);
  const count = (previousToast?.count ?? 0) + 1;
  const onPress = () => {
    onUndo();
    previousToast?.action?.onPress();
  };
  addToast({ key, count, message: getMessage(count), action: { label: 'Undo', onPress } });
}

export function hideToast(key: string): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.key !== key) }));
}
