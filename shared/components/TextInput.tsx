import type { ComponentRef, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';

import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/shared/constants/typography';
import { useTheme } from '@/shared/hooks/useTheme';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

/** `maxLength` is omitted because it counts UTF-16 units and can split an emoji. */
export interface TextInputProps extends Omit<NativeProps, 'maxLength'> {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
}

/** A borderless input in the app's type and colours. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      selectionHandleColor={colors.accentText}
      // Android paints this colour opaque behind selected text. iOS also uses it for the cursor.
      selectionColor={Platform.OS === 'android' ? colors.accentMuted : colors.accentText}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        // On iOS a lineHeight shifts the text of a single-line input below its centre.
        props.multiline === true && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

// Android pads an input by default.
const styles = StyleSheet.create({ input: { padding: 0 } });
