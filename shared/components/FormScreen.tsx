import type { ReactNode } from 'react';

import { Button } from './Button';
import { ScrollContent } from './ScrollContent';
import { StackScreen } from './StackScreen';

interface FormScreenProps {
  title: string;
  onSave: () => void;
  children: ReactNode;
}

/** A modal form. Save is in the header, where the keyboard cannot cover it. */
export function FormScreen({ title, onSave, children }: FormScreenProps) {
  return (
    <StackScreen title={title} isModal actions={<Button label="Save" onPress={onSave} />}>
      <ScrollContent>{children}</ScrollContent>
    </StackScreen>
  );
}
