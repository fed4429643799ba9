import { useLiveQuery } from '@/features/core';
import { loadHasReminders } from '@/repositories/reminders/reminderData';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { REMINDER_WARNINGS, useWarningKind } from '../reminderWarnings';

export function ReminderSettingsRow() {
  const navigation = useStackNavigation();
  const hasReminders = useLiveQuery(loadHasReminders, useLocalContext().today).data;
  const kind = useWarningKind();
  const warning = hasReminders && kind ? REMINDER_WARNINGS[kind] : null;
  return (
    <ListRow
      title="Reminders"
      subtitle={warning?.title}
      leading={
        <Tile
          icon={warning ? 'bell-off' : 'bell'}
          color={PALETTE[warning ? 'amber' : 'blue'].light}
        />
      }
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}
