import type { LocalDate } from '@/shared/domain/localDate';
import type { Repeat } from '@/shared/domain/planner/repeat';

export interface NewTaskParams {
  dueDate?: LocalDate;
  lifeAreaId?: string;
  repeat?: Repeat;
}

export interface PlannerRoutes {
  TaskEditor: { taskId: string } | { seriesId: string } | NewTaskParams;
  History: undefined;
  RepeatingTasks: undefined;
}
