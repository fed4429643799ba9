import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { runWrite, useLiveQuery, useServices } from '@/features/core';
import { splitTaskLines } from '@/features/taskTitle';
import { loadCheckedItemIds, setItemChecked } from '@/repositories/planner/checklists';
import { FieldError } from '@/shared/components/FieldError';
import { Icon } from '@/shared/components/Icon';
import { showToast } from '@/shared/components/overlays/toastStore';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextInput';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import { MAX_CHECKLIST_ITEM_COUNT, type ChecklistItem } from '@/shared/domain/planner/checklist';
import type { TaskFormValues } from '@/shared/domain/planner/task';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Checkbox } from '../Checkbox';

/** The width that a `Checkbox` takes in a row. */
const MARKER_WIDTH = 34;

interface ItemRowProps {
  item: ChecklistItem;
  number: number;
  /** Null while there is no stored task to tick the item in. */
  isChecked: boolean | null;
  autoFocus: boolean;
  validationError: string | undefined;
  onCheck: (isChecked: boolean) => void;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onRemove: () => void;
}

function ItemRow({
  item,
  number,
  isChecked,
  autoFocus,
  validationError,
  ...handlers
}: ItemRowProps) {
  const styles = useStyles();
  const name = item.text || `item ${number}`;
  return (
    <View>
      <View style={styles.row}>
        {isChecked === null ? (
          <View style={styles.marker}>
            <View style={styles.bullet} />
          </View>
        ) : (
          <Checkbox accessibilityLabel={name} isChecked={isChecked} onChange={handlers.onCheck} />
        )}
        <TextInput
          accessibilityLabel={`Item ${number}`}
          placeholder="Item"
          value={item.text}
          autoFocus={autoFocus}
          multiline
          scrollEnabled={false}
          enterKeyHint="next"
          // An empty item ends the list.
          submitBehavior={item.text === '' ? 'blurAndSubmit' : 'submit'}
          onChangeText={handlers.onChangeText}
          onSubmitEditing={handlers.onSubmit}
          style={[styles.input, isChecked && styles.checkedInput]}
        />
        <Touchable
          accessibilityLabel={`Remove ${name}`}
          onPress={handlers.onRemove}
          style={styles.removeButton}
        >
          <Icon name="x" size={16} color="textSecondary" />
        </Touchable>
      </View>
      <FieldError message={validationError} />
    </View>
  );
}

interface ChecklistFieldProps {
  control: Control<TaskFormValues>;
  /** The stored task, whose ticks are saved at once. Null for a new task or a series. */
  taskId: string | null;
}

export function ChecklistField({ control, taskId }: ChecklistFieldProps) {
  const styles = useStyles();
  const services = useServices();
  const { field, formState } = useController({ control, name: 'checklist' });
  const { value: items, onChange } = field;
  const errors = formState.errors.checklist;
  const checkedItemQuery = useLiveQuery(loadCheckedItemIds, taskId ?? '');
  const [focusedItemId, setFocusedItemId] = useState<string>();

  function insertItems(currentItems: ChecklistItem[], index: number, texts: string[]) {
    if (currentItems.length + texts.length > MAX_CHECKLIST_ITEM_COUNT) {
      showToast(`A checklist holds up to ${MAX_CHECKLIST_ITEM_COUNT} items.`);
      return;
    }
    const newItems = texts.map((text) => ({ id: services.generateId(), text }));
    onChange([...currentItems.slice(0, index), ...newItems, ...currentItems.slice(index)]);
    setFocusedItemId(newItems.at(-1)?.id);
  }

  /** Each further line of a pasted list becomes an item. */
  function changeText(index: number, input: string) {
    const hasLineBreak = /[\r\n]/.test(input);
    const [text = '', ...otherTexts] = hasLineBreak ? splitTaskLines(input) : [input];
    const nextItems = items.map((item, other) => (other === index ? { ...item, text } : item));
    insertItems(nextItems, index + 1, /[\r\n]$/.test(input) ? [...otherTexts, ''] : otherTexts);
  }

  const removeItem = (item: ChecklistItem) => onChange(items.filter((other) => other !== item));
  const label = items.length === 0 ? 'Add a checklist' : 'Add an item';
  return (
    <View style={styles.field}>
      {items.map((item, index) => (
        <ItemRow
          key={item.id}
          item={item}
          number={index + 1}
          isChecked={taskId ? (checkedItemQuery.data?.includes(item.id) ?? false) : null}
          autoFocus={item.id === focusedItemId}
          validationError={errors?.[index]?.text?.message}
          onCheck={(isChecked) =>
            taskId && void runWrite(() => setItemChecked(services, taskId, item.id, isChecked))
          }
          onChangeText={(text) => changeText(index, text)}
          onSubmit={() =>
            item.text === '' ? removeItem(item) : insertItems(items, index + 1, [''])
          }
          onRemove={() => removeItem(item)}
        />
      ))}
      {checkedItemQuery.hasError && (
        <FieldError message="The ticks didn’t load. Open the task again." />
      )}
      {items.length < MAX_CHECKLIST_ITEM_COUNT && (
        <Touchable
          accessibilityLabel={label}
          onPress={() => insertItems(items, items.length, [''])}
          style={styles.addButton}
        >
          <View style={styles.marker}>
            <Icon
              name={items.length === 0 ? 'check-square' : 'plus'}
              size={18}
              color="accentText"
            />
          </View>
          <Text variant="label" color="accentText">
            {label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The checklist belongs with the notes above it, so it closes the form's gap.
  field: { marginTop: -SPACING.xl, marginBottom: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  marker: { width: MARKER_WIDTH, paddingRight: 10, alignItems: 'center' },
  bullet: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.switchOff },
  input: {
    flex: 1,
    minHeight: TARGET_SIZE,
    paddingVertical: (TARGET_SIZE - TEXT_STYLES.body.lineHeight) / 2,
  },
  checkedInput: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  removeButton: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  addButton: {
    alignSelf: 'flex-start',
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
}));
