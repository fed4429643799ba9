import { useEffect } from 'react';

import { Button } from '../Button';
import { Dialog } from './Dialog';
import { useDialogStore } from './dialogStore';

export function DialogHost() {
  const dialog = useDialogStore((state) => state.dialogs[0]);

  // The store outlives the screens that wait for an answer, as when Android recreates the activity.
  useEffect(() => () => useDialogStore.setState({ dialogs: [] }), []);

  if (!dialog) {
    return null;
  }
  const { title, message, choices, cancelLabel = 'Cancel', close } = dialog;
  return (
    <Dialog title={title} message={message} onClose={() => close(null)}>
      {choices.map(({ label, variant }, index) => (
        <Button key={label} label={label} variant={variant} onPress={() => close(index)} />
      ))}
      {cancelLabel !== null && (
        <Button label={cancelLabel} variant="neutral" onPress={() => close(null)} />
      )}
    </Dialog>
  );
}
