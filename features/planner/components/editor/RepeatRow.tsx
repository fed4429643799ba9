import { PALETTE } from '@/shared/constants/colors';
import type { LocalDate } from '@/shared/domain/localDate';
import type { Repeat } from '@/shared/domain/planner/repeat';
import { createRepeat } from '@/shared/domain/planner/repeatFromDate';

import { PickerRow } from './PickerRow';

const NO_RULE_OPTION = { value: null, label: 'None', subtitle: 'Just once' };

const RULE_OPTIONS = [
  { value: 'daily', label: 'Daily', subtitle: 'Every day' },
  { value: 'weekdays', label: 'Weekdays', subtitle: 'Monday to Friday' },
  { value: 'weekly', label: 'Weekly', subtitle: 'On the days you choose' },
  { value: 'everyN', label: 'Every few days', subtitle: 'From 1 to 365 days apart' },
  { value: 'monthly', label: 'Monthly', subtitle: 'Every 1 to 12 months' },
  { value: 'yearly', label: 'Yearly', subtitle: 'On the same date each year' },
] as const;

interface RepeatRowProps {
  dueDate: LocalDate;
  /** Omits "None", for a series that has no task to keep. */
  isRequired: boolean;
  value: Repeat | null;
  onChange: (repeat: Repeat | null) => void;
}

export function RepeatRow({ dueDate, isRequired, value, onChange }: RepeatRowProps) {
  const selectedRule = value?.rule === 'monthlyWeekday' ? 'monthly' : (value?.rule ?? null);
  return (
    <PickerRow<Repeat['rule'] | null>
      title="Repeat"
      icon="repeat"
      color={PALETTE.blue.light}
      options={isRequired ? RULE_OPTIONS : [NO_RULE_OPTION, ...RULE_OPTIONS]}
      value={selectedRule}
      onChange={(rule) => {
        if (rule !== selectedRule) {
          onChange(rule && createRepeat(rule, dueDate));
        }
      }}
    />
  );
}
