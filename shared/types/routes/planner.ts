import type { LocalDate } from '@/shared/domain/localDate';

export interface PlannerRoutes {
  TaskEditor:
    { taskId: string } | { seriesId: string } | { dueDate?: LocalDate; lifeAreaId?: string };
  History: undefined;
  RepeatingTasks: undefined;
}
