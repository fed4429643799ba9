import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/shared/components/FieldError';
import { TextInput } from '@/shared/components/TextInput';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { TaskFormValues } from '@/shared/domain/planner/task';

interface TitleFieldsProps {
  control: Control<TaskFormValues>;
  isNew: boolean;
  renderSuggestions: (title: string) => ReactNode;
}

export function TitleFields({ control, isNew, renderSuggestions }: TitleFieldsProps) {
  const {
    field: { ref: titleRef, value: title, onChange: changeTitle },
    fieldState: titleState,
  } = useController({ control, name: 'title' });
  const {
    field: { ref: notesRef, value: notes, onChange: changeNotes },
    fieldState: notesState,
  } = useController({ control, name: 'notes' });
  return (
    <View>
      <TextInput
        ref={titleRef}
        accessibilityLabel="Title"
        placeholder="Task title"
        variant="title"
        autoFocus={isNew}
        multiline
        scrollEnabled={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={title}
        onChangeText={changeTitle}
        style={styles.input}
      />
      <FieldError message={titleState.error?.message} />
      {renderSuggestions(title)}
      <TextInput
        ref={notesRef}
        accessibilityLabel="Notes"
        placeholder="Add notes"
        multiline
        scrollEnabled={false}
        value={notes}
        onChangeText={changeNotes}
        style={styles.input}
      />
      <FieldError message={notesState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TARGET_SIZE, paddingVertical: SPACING.sm },
});
