import { useQueryOnce } from '@/features/core';
import { loadEditorSubject, type SubjectKey } from '@/repositories/planner/editorSubject';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { StackScreen } from '@/shared/components/StackScreen';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { NewTaskParams, ScreenProps } from '@/shared/types/navigation';

import { TaskForm } from '../components/editor/TaskForm';

function NewTaskEditor({ title = '', notes = '', dueDate, lifeAreaId, repeat }: NewTaskParams) {
  const { today } = useLocalContext();
  return (
    <TaskForm
      subject={null}
      initialValues={{
        title,
        notes,
        checklist: [],
        priority: 'none',
        activity: null,
        time: null,
        dueDate: dueDate === undefined ? today : dueDate,
        lifeAreaId: lifeAreaId ?? null,
        repeat: repeat ?? null,
        isEndDateRemoved: false,
      }}
    />
  );
}

function StoredTaskEditor({ subjectKey }: { subjectKey: SubjectKey }) {
  const query = useQueryOnce(loadEditorSubject, subjectKey);
  const subject = query.data;
  if (subject) {
    const { template, dueDate, repeat } = subject;
    return (
      <TaskForm
        subject={subject}
        initialValues={{
          ...template,
          notes: template.notes ?? '',
          dueDate,
          repeat,
          isEndDateRemoved: false,
        }}
      />
    );
  }
  return (
    <StackScreen title="Edit task" isModal>
      {subject === null ? (
        <EmptyState
          motif="error"
          title="This task is gone"
          message="It was deleted, or no longer repeats."
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}

export function TaskEditorScreen({ route: { params } }: ScreenProps<'TaskEditor'>) {
  return 'taskId' in params || 'seriesId' in params ? (
    <StoredTaskEditor subjectKey={params} />
  ) : (
    <NewTaskEditor {...params} />
  );
}
