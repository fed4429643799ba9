import { isDeepEqual } from '@/shared/utils/structuralSharing';

import type { TaskTemplate } from './task';
import { DEFAULT_REMINDER_LEAD_MINUTES } from './taskTime';

/** A template as the user edits it: the time and its reminder are separate fields. */
type EditedFields = Omit<TaskTemplate, 'time'> & {
  minuteOfDay: number | null;
  reminderLeadMinutes: number | null;
};

export type TemplateChanges = Partial<EditedFields>;

function toEditedFields({ time, ...fields }: TaskTemplate): EditedFields {
  const noTime = { minuteOfDay: null, reminderLeadMinutes: DEFAULT_REMINDER_LEAD_MINUTES };
  return { ...fields, ...(time ?? noTime) };
}

/** Returns the fields of `template` that differ in `editedTemplate`, with their new values. */
export function getChanges(template: TaskTemplate, editedTemplate: TaskTemplate): TemplateChanges {
  const oldFields = toEditedFields(template);
  const newFields = toEditedFields(editedTemplate);
  const names = Object.keys(oldFields) as (keyof EditedFields)[];
  const changedNames = names.filter((name) => !isDeepEqual(oldFields[name], newFields[name]));
  return Object.fromEntries(changedNames.map((name) => [name, newFields[name]]));
}

export function applyChanges(template: TaskTemplate, changes: TemplateChanges): TaskTemplate {
  const fields = { ...toEditedFields(template), ...changes };
  const { minuteOfDay, reminderLeadMinutes, ...otherFields } = fields;
  const time = minuteOfDay === null ? null : { minuteOfDay, reminderLeadMinutes };
  return { ...otherFields, time };
}
