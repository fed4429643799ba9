import { useServices } from '@/features/core';
import { Banner } from '@/shared/components/Banner';

import { REMINDER_WARNINGS, resolveWarning, useWarningKind } from '../reminderWarnings';

/** Says why reminders would not arrive on time, and leads to the remedy. Otherwise renders nothing. */
export function ReminderAccessBanner() {
  const services = useServices();
  const kind = useWarningKind();
  if (!kind) {
    return null;
  }
  const { title, message, actionLabel } = REMINDER_WARNINGS[kind];
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={title}
      message={message}
      actions={[{ label: actionLabel, onPress: () => resolveWarning(services, kind) }]}
    />
  );
}
