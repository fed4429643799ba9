import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/features/core';
import { Divider } from '@/shared/components/Divider';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { MINUTES_PER_DAY } from '@/shared/domain/localDate';
import { createTaskTime, hasReminder, type TaskTime } from '@/shared/domain/planner/taskTime';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { logError } from '@/shared/utils/errors';

import { PickerRow } from './PickerRow';

const LEAD_OPTIONS = [
  { value: null, label: 'None' },
  { value: 0, label: 'On time' },
  { value: 5, label: '5 min before' },
  { value: 10, label: '10 min before' },
  { value: 15, label: '15 min before' },
  { value: 30, label: '30 min before' },
  { value: 60, label: '1 hour before' },
  { value: 120, label: '2 hours before' },
  { value: MINUTES_PER_DAY, label: '1 day before' },
];

const LAST_DEFAULT_HOUR = 23;

interface TimeRowsProps {
  value: TaskTime | null;
  /** True once `value` differs from the stored one. */
  isEdited: boolean;
  onChange: (time: TaskTime | null) => void;
}

/** The task's time, and its reminder once it has one. Asks for notification access when needed. */
export function TimeRows({ value, isEdited, onChange }: TimeRowsProps) {
  const { clock, reminders, adapters } = useServices();
  const tile = <Tile icon="clock" color={PALETTE.sky.light} />;
  const hasNewReminder = isEdited && hasReminder(value);

  useEffect(() => {
    if (hasNewReminder) {
      reminders.requestAccess().catch(logError);
    }
  }, [reminders, hasNewReminder]);

  function setNextFullHour() {
    const { minuteOfDay } = toLocalDateTime(clock.getTime(), clock.getTimeZone());
    onChange(createTaskTime(60 * Math.min(LAST_DEFAULT_HOUR, Math.floor(minuteOfDay / 60) + 1)));
  }

  if (!value) {
    return <ListRow title="Time" value="None" leading={tile} onPress={setNextFullHour} />;
  }
  return (
    <>
      <ListRow
        title="Time"
        leading={tile}
        trailing={
          <View style={styles.controls}>
            <adapters.TimePicker
              accessibilityLabel="Time"
              minuteOfDay={value.minuteOfDay}
              onChange={(minuteOfDay) => onChange({ ...value, minuteOfDay })}
            />
            <IconButton
              icon="x"
              accessibilityLabel="Remove time"
              variant="plain"
              onPress={() => onChange(null)}
            />
          </View>
        }
      />
      <Divider />
      <PickerRow
        title="Reminder"
        icon={value.reminderLeadMinutes === null ? 'bell-off' : 'bell'}
        color={PALETTE.rose.light}
        options={LEAD_OPTIONS}
        value={value.reminderLeadMinutes}
        onChange={(reminderLeadMinutes) => onChange({ ...value, reminderLeadMinutes })}
      />
    </>
  );
}

// The margin aligns the icon, rather than its larger target, with the chevrons of the other rows.
const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});
