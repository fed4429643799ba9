import { StyleSheet, View } from 'react-native';

import { runWrite, useLiveQuery, useQueryOnce, useServices, useSettings } from '@/features/core';
import { loadMantraText } from '@/repositories/mantra/mantra';
import { loadHasReminders } from '@/repositories/reminders/reminderData';
import { updateSettings } from '@/repositories/settings';
import { Divider } from '@/shared/components/Divider';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { logError } from '@/shared/utils/errors';

import { ReminderAccessBanner } from '../components/ReminderAccessBanner';
import { useWarningKind } from '../reminderWarnings';

interface RoutineRowsProps {
  setting: 'morningSummaryMinute' | 'mantraReminderMinute' | 'reviewReminderMinute';
  title: string;
  subtitle: string;
  /** Labels the time, such as "Daily". */
  timeTitle: string;
  defaultHour: number;
  icon: IconName;
  color: string;
}

/** The switch of a repeating reminder, and its time while it is on. */
function RoutineRows({ setting, timeTitle, defaultHour, icon, color, ...texts }: RoutineRowsProps) {
  const services = useServices();
  const { TimePicker } = services.adapters;
  const minuteOfDay = useSettings()[setting];

  async function saveTime(value: number | null) {
    const isSaved = await runWrite(() => updateSettings(services, { [setting]: value }));
    if (isSaved && minuteOfDay === null) {
      await services.reminders.requestAccess().catch(logError);
    }
  }

  return (
    <>
      <SwitchRow
        {...texts}
        leading={<Tile icon={icon} color={color} />}
        isOn={minuteOfDay !== null}
        onChange={(isOn) => void saveTime(isOn ? defaultHour * 60 : null)}
      />
      {minuteOfDay !== null && (
        <View style={styles.timeRow}>
          <Divider />
          <ListRow
            title={timeTitle}
            titleColor="textSecondary"
            trailing={
              <TimePicker
                accessibilityLabel={`${texts.title} time`}
                minuteOfDay={minuteOfDay}
                onChange={(value) => void saveTime(value)}
              />
            }
          />
        </View>
      )}
    </>
  );
}

export function ReminderSettingsScreen() {
  const services = useServices();
  const { hideTaskTitles } = useSettings();
  const hasReminders = useLiveQuery(loadHasReminders, useLocalContext().today).data;
  const lacksMantra = useQueryOnce(loadMantraText).data === null;
  const hasNotAsked = useWarningKind() === 'requestable';
  return (
    <StackScreen title="Reminders">
      <ScrollContent>
        <Text color="textSecondary">
          Give a task a time, and Daystride reminds you. It sends nothing else unless you turn it on
          here.
        </Text>
        <RowGroup>
          <RoutineRows
            setting="morningSummaryMinute"
            title="Morning summary"
            subtitle="The tasks of your day"
            timeTitle="Daily"
            defaultHour={8}
            icon="sunrise"
            color={PALETTE.amber.light}
          />
          <RoutineRows
            setting="mantraReminderMinute"
            title="Mantra"
            subtitle={lacksMantra ? 'Write a mantra first' : 'Silent once you’ve read it'}
            timeTitle="Daily"
            defaultHour={20}
            icon="feather"
            color={PALETTE.violet.light}
          />
          <RoutineRows
            setting="reviewReminderMinute"
            title="Weekly review"
            subtitle="A look back at your week"
            timeTitle="Sundays"
            defaultHour={18}
            icon="compass"
            color={PALETTE.green.light}
          />
        </RowGroup>
        {(hasReminders === true || !hasNotAsked) && <ReminderAccessBanner />}
        <RowGroup>
          <SwitchRow
            title="Hide task titles"
            subtitle="Notifications don’t name your tasks"
            leading={<Tile icon="eye-off" color={PALETTE.slate.light} />}
            isOn={hideTaskTitles}
            onChange={(isOn) =>
              void runWrite(() => updateSettings(services, { hideTaskTitles: isOn }))
            }
          />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}

// The inset aligns the row with the title above it, past the 36 pt tile.
const styles = StyleSheet.create({ timeRow: { marginLeft: 36 + SPACING.md } });
