import { useRef, useState } from 'react';

import { isLengthAllowed, NOTE_LENGTH_MESSAGE } from '@/shared/domain/notes/note';

import { showToast } from './overlays/toastStore';
import { TextInput, type TextInputProps } from './TextInput';

interface LongTextInputProps extends Omit<TextInputProps, 'value' | 'multiline'> {
  defaultValue: string;
  onChangeText: (text: string) => void;
}

/**
 * An uncontrolled multiline input, so a keystroke renders nothing however long the text is. It
 * takes back a paste that would exceed the length of a note.
 */
export function LongTextInput({ defaultValue, onChangeText, ...props }: LongTextInputProps) {
  const acceptedText = useRef(defaultValue);
  // An uncontrolled input takes a text only when it mounts.
  const [mount, setMount] = useState({ key: 0, text: defaultValue });

  function changeText(text: string) {
    if (isLengthAllowed(text, acceptedText.current)) {
      acceptedText.current = text;
      onChangeText(text);
    } else {
      setMount({ key: mount.key + 1, text: acceptedText.current });
      showToast(NOTE_LENGTH_MESSAGE);
    }
  }

  return (
    <TextInput
      {...props}
      key={mount.key}
      multiline
      autoFocus={props.autoFocus && mount.key === 0}
      defaultValue={mount.text}
      onChangeText={changeText}
    />
  );
}
