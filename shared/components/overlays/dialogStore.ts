import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { ButtonVariant } from '../Button';

interface DialogOptions<Value> {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel". Null omits the button; Back still dismisses the dialog. */
  cancelLabel?: string | null;
}

interface PendingDialog extends DialogOptions<unknown> {
  close: (choiceIndex: number | null) => void;
}

/** The first dialog is visible; the rest wait for it. */
export const useDialogStore = create<{ dialogs: PendingDialog[] }>(() => ({ dialogs: [] }));

/** Resolves to the chosen value, or to null if the user cancels. */
export function showDialog<const Value>(options: DialogOptions<Value>): Promise<Value | null> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const dialog: PendingDialog = {
      ...options,
      close(choiceIndex) {
        useDialogStore.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((other) => other !== dialog),
        }));
        resolve(choiceIndex === null ? null : (options.choices[choiceIndex]?.value ?? null));
      },
    };
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

/** Asks before a destructive action, and resolves to true if the user confirms it. */
export async function confirmDestructiveAction({
  confirmLabel,
  ...options
}: Omit<DialogOptions<never>, 'choices'> & { confirmLabel: string }): Promise<boolean> {
  const choices = [{ value: true, label: confirmLabel, variant: 'danger' }] as const;
  return (await showDialog({ ...options, choices })) ?? false;
}
