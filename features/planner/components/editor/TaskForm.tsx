import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { combineQueries, useEditor, useLiveQuery } from '@/features/core';
import { ReminderAccessBanner } from '@/features/reminders';
import { TitleSuggestions, type TitleFields as SuggestedFields } from '@/features/taskTitle';
import { loadLifeAreas } from '@/repositories/direction/lifeAreas';
import { loadExerciseCategories } from '@/repositories/training/categories';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Field } from '@/shared/components/Field';
import { FormScreen } from '@/shared/components/FormScreen';
import { RowGroup } from '@/shared/components/RowGroup';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import type { LocalDate } from '@/shared/domain/localDate';
import { PRIORITY_LABELS } from '@/shared/domain/planner/labels';
import type { Repeat } from '@/shared/domain/planner/repeat';
import { isDateBasedRepeat, moveRepeat } from '@/shared/domain/planner/repeatFromDate';
import {
  PRIORITIES,
  taskFormSchema,
  type EditorSubject,
  type TaskFormValues,
} from '@/shared/domain/planner/task';
import { hasReminder } from '@/shared/domain/planner/taskTime';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { isDeepEqual } from '@/shared/utils/structuralSharing';

import { useTaskWrites } from '../../hooks/useTaskWrites';
import { ActivityRow } from './ActivityRow';
import { ChecklistField } from './ChecklistField';
import { DueDateRow } from './DueDateRow';
import { LifeAreaRow } from './LifeAreaRow';
import { MeditationMinutesField } from './MeditationMinutesField';
import { RepeatDetails } from './RepeatDetails';
import { RepeatRow } from './RepeatRow';
import { SchedulePreview } from './SchedulePreview';
import { TimeRows } from './TimeRows';
import { RunGoalFields } from './RunGoalFields';
import { TitleFields } from './TitleFields';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

interface TaskFormProps {
  /** Null for a new task. */
  subject: EditorSubject | null;
  initialValues: TaskFormValues;
}

export function TaskForm({ subject, initialValues }: TaskFormProps) {
  const { today } = useLocalContext();
  const lifeAreaQuery = useLiveQuery(loadLifeAreas);
  const categoryQuery = useLiveQuery(loadExerciseCategories);
  const optionQueries = combineQueries([lifeAreaQuery, categoryQuery]);
  const lifeAreas = lifeAreaQuery.data ?? [];
  const categories = categoryQuery.data ?? [];
  // Until the lists arrive, a tag would be offered as a new life area.
  const isLoadingOptions = !optionQueries.hasError && !(lifeAreaQuery.data && categoryQuery.data);
  const form = useForm({ defaultValues: initialValues, resolver: valibotResolver(taskFormSchema) });
  const { control } = form;
  const editor = useEditor(form);
  const { saveTask, removeTask } = useTaskWrites(subject, initialValues.dueDate);
  const { isDirty, errors } = useFormState({ control });
  const priority = useController({ control, name: 'priority' }).field;
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const lifeAreaId = useController({ control, name: 'lifeAreaId' }).field;
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });
  const { ref: repeatRef, ...repeat } = useController({ control, name: 'repeat' }).field;
  const { ref: activityRef, ...activity } = useController({ control, name: 'activity' }).field;
  // The number fields hold their own text, so applying a suggestion remounts them.
  const [suggestionCount, setSuggestionCount] = useState(0);
  const isSeriesOnly = subject?.task === null;
  const scheduleDate = dueDate.value ?? today;

  function applySuggestion(changes: Partial<SuggestedFields>) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof SuggestedFields, value, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    setSuggestionCount(suggestionCount + 1);
  }

  function changeDueDate(date: LocalDate | null) {
    // A stored rule moves only once the user chooses "All future".
    const isNewRule = repeat.value !== null && !isDeepEqual(repeat.value, subject?.repeat);
    if (date && repeat.value && isNewRule && isDateBasedRepeat(repeat.value)) {
      repeat.onChange(moveRepeat(repeat.value, scheduleDate, date));
    }
    dueDate.onChange(date);
  }

  function changeRule(newRepeat: Repeat | null) {
    repeat.onChange(newRepeat);
    if (newRepeat) {
      dueDate.onChange(scheduleDate);
    }
  }

  function getDateTitle() {
    if (isSeriesOnly) {
      return 'Next';
    }
    return repeat.value && !subject?.series ? 'Starts' : 'Due';
  }

  const editTitle = isSeriesOnly ? 'Repeating task' : 'Edit task';
  return (
    <FormScreen
      title={subject ? editTitle : 'New task'}
      onSave={() => editor.save(subject && !isDirty ? () => Promise.resolve() : saveTask)}
    >
      <TitleFields
        control={control}
        isNew={subject === null}
        renderSuggestions={(title) =>
          !isLoadingOptions && (
            <TitleSuggestions
              values={{
                title,
                dueDate: dueDate.value,
                repeat: repeat.value,
                time: time.value,
                priority: priority.value,
                lifeAreaId: lifeAreaId.value,
                activity: activity.value,
              }}
              lifeAreas={lifeAreas}
              categories={categories}
              onChange={applySuggestion}
            />
          )
        }
      />
      <ChecklistField control={control} taskId={subject?.task?.id ?? null} />
      {optionQueries.hasError && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          message="Your life areas and training categories didn’t load."
          actions={[{ label: 'Try again', onPress: optionQueries.retry }]}
        />
      )}
      <Field label="Priority">
        <SegmentedControl
          accessibilityLabel="Priority"
          options={PRIORITY_OPTIONS}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <RowGroup>
        <DueDateRow
          title={getDateTitle()}
          value={dueDate.value}
          isDateRequired={repeat.value !== null}
          onChange={changeDueDate}
        />
        {dueDate.value !== null && (
          <TimeRows value={time.value} isEdited={timeState.isDirty} onChange={time.onChange} />
        )}
        <LifeAreaRow
          lifeAreas={lifeAreas}
          value={lifeAreaId.value}
          onChange={lifeAreaId.onChange}
        />
        <RepeatRow
          dueDate={scheduleDate}
          isRequired={isSeriesOnly}
          value={repeat.value}
          onChange={changeRule}
        />
      </RowGroup>
      {dueDate.value !== null && hasReminder(time.value) && <ReminderAccessBanner />}
      {repeat.value && (
        <RepeatDetails
          key={`repeat${suggestionCount}`}
          ref={repeatRef}
          dueDate={scheduleDate}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      )}
      <SchedulePreview control={control} subject={subject} />
      <RowGroup>
        <ActivityRow categories={categories} value={activity.value} onChange={activity.onChange} />
      </RowGroup>
      {activity.value?.kind === 'run' && (
        <RunGoalFields
          key={`distance${suggestionCount}`}
          ref={activityRef}
          value={activity.value}
          isInvalid={errors.activity !== undefined}
          onChange={activity.onChange}
        />
      )}
      {activity.value?.kind === 'meditation' && (
        <MeditationMinutesField
          key={`minutes${suggestionCount}`}
          ref={activityRef}
          minutes={activity.value.minutes}
          isInvalid={errors.activity !== undefined}
          onChange={activity.onChange}
        />
      )}
      {subject && (
        <Button
          label="Delete task"
          icon="trash-2"
          variant="danger"
          onPress={() => editor.writeAndClose(removeTask)}
        />
      )}
    </FormScreen>
  );
}
