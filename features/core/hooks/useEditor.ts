import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';

import { runWrite } from '../runWrite';
import { useExclusiveWrite } from './useExclusiveWrite';

/** Resolves to `'stay'` to keep the form open, such as after a cancelled dialog. */
type EditorWrite<Args extends unknown[]> = (
  ...args: Args
) => Promise<'stay' | undefined> | Promise<void>;

interface Editor<Output> {
  /** Validates the form, runs `write` with the parsed values, and closes the screen. */
  save: (write: EditorWrite<[Output]>) => void;
  /** Runs `write` without validation, such as a delete, and closes the screen. */
  writeAndClose: (write: EditorWrite<[]>) => void;
}

/**
 * The life cycle of a form screen. A failed write keeps the screen and its input, a double tap
 * writes once, and leaving with unsaved edits asks first. `onDiscard` runs when the user confirms.
 */
export function useEditor<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { onDiscard }: { onDiscard?: () => Promise<void> } = {},
): Editor<Output> {
  const navigation = useNavigation();
  const runExclusiveWrite = useExclusiveWrite();
  const { isDirty } = useFormState({ control: form.control });
  const isClosing = useRef(false);

  async function confirmExit() {
    if (isClosing.current) {
      return true;
    }
    const isConfirmed = await confirmDestructiveAction({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed && onDiscard) {
      await runWrite(onDiscard);
    }
    return isConfirmed;
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmExit().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  function writeAndClose(write: EditorWrite<[]>) {
    if (isClosing.current) {
      return;
    }
    void runExclusiveWrite(async () => {
      if ((await write()) !== 'stay') {
        isClosing.current = true;
        // After Close during the write, goBack would remove the screen below this one.
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    });
  }

  return {
    writeAndClose,
    save: (write) => void form.handleSubmit((values) => writeAndClose(() => write(values)))(),
  };
}
