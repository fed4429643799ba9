import { useStore } from 'zustand';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { createFormatter } from '@/shared/domain/formatter';
import { getToday, toLocalDateTime } from '@/shared/domain/timeZone';
import type { LocalNotification, NotificationAccess } from '@/shared/types/notifications';
import { logError } from '@/shared/utils/errors';

import { MenuSection, type SectionProps } from './MenuSection';

const ACCESS_VALUES: NotificationAccess[] = ['requestable', 'denied', 'inexact', 'granted'];
const TASK_ACTIONS = ['open', 'done', 'snooze'] as const;

export function NotificationSection({ devTools, onClose }: SectionProps) {
  const { notifications, clock, getLocale } = devTools.adapters;
  const { access, pending, delivered } = useStore(notifications.state);
  const formatter = createFormatter(getLocale(), getToday(clock));

  async function setAccess(value: NotificationAccess) {
    notifications.state.setState({ access: value });
    await (await devTools.loadServices()).reminders.synchronize();
  }

  function describeNotification({ fireAt, title }: LocalNotification) {
    const { date, minuteOfDay } = toLocalDateTime(fireAt, clock.getTimeZone());
    return `${formatter.formatDate(date, 'short')} ${formatter.formatTime(minuteOfDay)}: ${title}`;
  }

  return (
    <>
      <MenuSection title="Notification access">
        {ACCESS_VALUES.map((value) => (
          <Button
            key={value}
            label={value}
            variant={value === access ? 'tonal' : 'neutral'}
            onPress={() => void setAccess(value).catch(logError)}
          />
        ))}
      </MenuSection>
      {delivered.map((notification) => (
        <MenuSection key={notification.id} title={`Delivered: ${notification.title}`}>
          <Text variant="detail" style={{ width: '100%' }}>
            {notification.body}
          </Text>
          {(notification.target.kind === 'task' ? TASK_ACTIONS : ['open' as const]).map(
            (action) => (
              <Button
                key={action}
                label={action}
                variant="neutral"
                onPress={() => {
                  onClose();
                  notifications.respond(notification, action);
                }}
              />
            ),
          )}
        </MenuSection>
      ))}
      <MenuSection title={`Pending notifications (${pending.length}): tap to fire`}>
        {pending.map((notification) => (
          <Button
            key={notification.id}
            label={describeNotification(notification)}
            variant="neutral"
            onPress={() => notifications.deliver(notification)}
          />
        ))}
      </MenuSection>
    </>
  );
}
