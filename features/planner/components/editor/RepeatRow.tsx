import { PALETTE } from '@/shared/constants/colors';
import { getWeekday, type LocalDate } from '@/shared/domain/localDate';
import type { Repeat } from '@/shared/domain/planner/repeat';

import { PickerRow } from './PickerRow';

const DEFAULT_INTERVAL_DAYS = 2;

const RULE_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays', subtitle: 'Monday to Friday' },
  { value: 'weekly', label: 'Weekly', subtitle: 'On the days you choose' },
  { value: 'everyN', label: 'Every few days', subtitle: 'From 1 to 365 days apart' },
] as const;

function createRepeat(rule: Repeat['rule'], dueDate: LocalDate): Repeat {
  if (rule === 'weekly') {
    return { rule, weekdays: [getWeekday(dueDate)] };
  }
  return rule === 'everyN' ? { rule, intervalDays: DEFAULT_INTERVAL_DAYS } : { rule };
}

interface RepeatRowProps {
  dueDate: LocalDate;
  /** Omits "None", for a series that has no task to keep. */
  isRequired: boolean;
  value: Repeat | null;
  onChange: (repeat: Repeat | null) => void;
}

export function RepeatRow({ dueDate, isRequired, value, onChange }: RepeatRowProps) {
  const selectedRule = value?.rule ?? null;
  return (
    <PickerRow<Repeat['rule'] | null>
      title="Repeat"
      icon="repeat"
      color={PALETTE.blue.light}
      options={isRequired ? RULE_OPTIONS : [{ value: null, label: 'None' }, ...RULE_OPTIONS]}
      value={selectedRule}
      onChange={(rule) => {
        if (rule !== selectedRule) {
          onChange(rule && createRepeat(rule, dueDate));
        }
      }}
    />
  );
}
