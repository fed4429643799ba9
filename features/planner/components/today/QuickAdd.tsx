import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { DetailChips, readQuickAddText, type RemovedDetails } from '@/features/taskTitle';
import { loadLifeAreas } from '@/repositories/direction/lifeAreas';
import { loadExerciseCategories } from '@/repositories/training/categories';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import { IconButton } from '@/shared/components/IconButton';
import { TextInput } from '@/shared/components/TextInput';
import { RADII, SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import type { LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { useQuickAddWrite } from '../../hooks/useQuickAddWrite';

const LINE_HEIGHT = TEXT_STYLES.body.lineHeight;
const MAX_VISIBLE_LINE_COUNT = 4;

interface QuickAddProps {
  date: LocalDate;
  /** Called before each write. `isAppended` is true if a task goes to the end of `date`'s list. */
  onAdd: (isAppended: boolean) => void;
}

/** The field above the tab bar that adds a task to `date`, or to the day that its text names. */
export function QuickAdd({ date, onAdd }: QuickAddProps) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { today, formatter } = useLocalContext();
  const writeTasks = useQuickAddWrite(date);
  const [text, setText] = useState('');
  const [removedDetails, setRemovedDetails] = useState<RemovedDetails>({});
  // Without these lists a tag or a category's name only stays in the title, so typing never waits.
  const lifeAreas = useLiveQuery(loadLifeAreas).data ?? [];
  const categories = useLiveQuery(loadExerciseCategories).data ?? [];
  const context = { today, lifeAreas, categories };
  const { lines, validationError } = readQuickAddText(text, { date, context, removedDetails });
  const onlyLine = lines.length === 1 ? lines[0] : undefined;
  const isList = lines.length > 1;
  const hasChips = onlyLine?.appliedKinds.length || onlyLine?.parsedTitle.newLifeAreaName;

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText === '') {
      setRemovedDetails({});
    }
  }

  async function addTasks() {
    if (lines.length === 0 || validationError) {
      return;
    }
    const tasks = lines.map(({ task }) => task);
    onAdd(tasks.some((task) => task.dueDate === date && !task.priority));
    // The field clears before the write, so that the next task can be typed at once.
    changeText('');
    if (!(await writeTasks(tasks))) {
      setText((nextText) => (nextText ? `${text}\n${nextText}` : text));
      setRemovedDetails(removedDetails);
    }
  }

  function renderButton() {
    if (text.trim() === '') {
      const openEditor = () => navigation.navigate('TaskEditor', { dueDate: date });
      return (
        <IconButton
          icon="plus"
          variant="primary"
          accessibilityLabel="New task"
          onPress={openEditor}
        />
      );
    }
    const isDisabled = lines.length === 0 || validationError !== undefined;
    const props = { isDisabled, onPress: () => void addTasks() };
    return isList ? (
      <Button {...props} label={`Add ${formatter.formatCount(lines.length, 'task')}`} />
    ) : (
      <IconButton {...props} icon="arrow-up" variant="primary" accessibilityLabel="Add task" />
    );
  }

  return (
    <BottomBar isAboveKeyboard style={[styles.bar, text !== '' && styles.activeBar]}>
      {onlyLine && hasChips ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <DetailChips
            kinds={onlyLine.appliedKinds}
            appliedKinds={onlyLine.appliedKinds}
            fields={onlyLine.task}
            context={context}
            newLifeAreaName={onlyLine.parsedTitle.newLifeAreaName}
            onPress={(kind) =>
              setRemovedDetails({
                ...removedDetails,
                [kind]: onlyLine.parsedTitle.details[kind]?.text,
              })
            }
          />
        </ScrollView>
      ) : null}
      {validationError && (
        <View style={styles.error}>
          <FieldError message={validationError} />
        </View>
      )}
      <View style={[styles.controls, !isList && styles.row]}>
        <TextInput
          accessibilityLabel="Add a task"
          placeholder="Add a task…"
          value={text}
          // A single-line field would join the lines of a pasted list.
          multiline
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={() => void addTasks()}
          style={[styles.input, !isList && styles.rowInput]}
        />
        {renderButton()}
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  activeBar: { borderTopColor: colors.border },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
  error: { paddingHorizontal: SCREEN_GUTTER },
  // A list has the full width, with its button below it.
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  rowInput: { flex: 1 },
  input: {
    minHeight: TARGET_SIZE,
    maxHeight: TARGET_SIZE + (MAX_VISIBLE_LINE_COUNT - 1) * LINE_HEIGHT,
    paddingVertical: (TARGET_SIZE - LINE_HEIGHT) / 2,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card + 2,
    backgroundColor: colors.surfaceRaised,
  },
}));
