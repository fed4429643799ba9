import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutosave, useServices } from '@/features/core';
import { saveFocus } from '@/repositories/planner/focus';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import { Icon } from '@/shared/components/Icon';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { TextInput, type TextInputHandle } from '@/shared/components/TextInput';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { FONTS } from '@/shared/constants/typography';
import type { LocalDate } from '@/shared/domain/localDate';
import { MAX_FOCUS_LENGTH } from '@/shared/domain/planner/task';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { countCharacters, toSingleLine, truncateText } from '@/shared/utils/text';

import { formatDateInSentence } from '../../formatDateInSentence';

const COUNTER_THRESHOLD = MAX_FOCUS_LENGTH - 20;

interface FocusFieldProps {
  date: LocalDate;
  focus: string | null;
  onEditingChange: (isEditing: boolean) => void;
}

/** The day's focus, edited inline. Typing that spans midnight stays with the date it began on. */
export function FocusField({ date, focus, onEditingChange }: FocusFieldProps) {
  const services = useServices();
  const { today, formatter } = useLocalContext();
  const autosave = useAutosave();
  const inputRef = useRef<TextInputHandle>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState<{ date: LocalDate; text: string } | null>(null);
  const stored = { date, text: focus ?? '' };
  const displayed = draft ?? stored;

  // The draft outlasts the edit until the stored text matches it, so old text never flashes.
  const isDraftNeeded =
    isEditing ||
    autosave.status === 'failed' ||
    (displayed.date === date && displayed.text.trim() !== stored.text);
  if (draft && !isDraftNeeded) {
    setDraft(null);
  }

  useAppStateChange((isForeground) => {
    if (!isForeground) {
      inputRef.current?.blur();
    }
  });

  function changeEditing(isFocused: boolean) {
    setIsEditing(isFocused);
    onEditingChange(isFocused);
  }

  function changeText(input: string) {
    const text = truncateText(toSingleLine(input), MAX_FOCUS_LENGTH);
    setDraft({ date: displayed.date, text });
    autosave.scheduleSave(() => saveFocus(services, displayed.date, text));
  }

  const isToday = displayed.date === today;
  const label = isToday
    ? 'Today’s focus'
    : `Focus for ${formatDateInSentence(displayed.date, formatter)}`;
  const characterCount = countCharacters(displayed.text);
  return (
    <View>
      <SectionHeader title={label} color="accentText">
        {isEditing && characterCount >= COUNTER_THRESHOLD && (
          <Text variant="small" color="textSecondary" isTabular>
            {`${characterCount}/${MAX_FOCUS_LENGTH}`}
          </Text>
        )}
      </SectionHeader>
      <View style={[styles.row, styles.inputRow]}>
        <TextInput
          ref={inputRef}
          accessibilityLabel={label}
          variant="heading"
          placeholder={isToday ? 'Set today’s focus' : 'Set a focus'}
          value={displayed.text}
          multiline
          scrollEnabled={false}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onChangeText={changeText}
          onFocus={() => changeEditing(true)}
          onBlur={() => {
            changeEditing(false);
            void autosave.flush();
          }}
          style={[styles.input, displayed.text === '' && styles.placeholder]}
        />
        {displayed.text === '' && (
          <View style={styles.icon}>
            <Icon name="edit-2" size={16} color="textSecondary" />
          </View>
        )}
      </View>
      {autosave.status === 'failed' && (
        <View style={styles.row}>
          <View style={styles.error}>
            <FieldError message="Your focus isn’t saved yet." />
          </View>
          <Button
            label="Try again"
            variant="plain"
            onPress={() => void autosave.flush()}
            style={styles.retry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The input's 44 pt target extends beyond its text, over the label and the gap below.
  inputRow: { marginVertical: -6 },
  input: { flex: 1, minHeight: TARGET_SIZE, paddingVertical: SPACING.sm },
  placeholder: { fontFamily: FONTS.regular },
  icon: { position: 'absolute', right: SPACING.md, pointerEvents: 'none' },
  error: { flex: 1 },
  retry: { marginRight: -SPACING.lg },
});
