import { loadHasReminders } from '@/repositories/reminders/reminderData';
import type { Services } from '@/services/createServices';
import { showToast } from '@/shared/components/overlays/toastStore';
import { getToday } from '@/shared/domain/timeZone';
import { logError } from '@/shared/utils/errors';

import { REMINDER_WARNINGS, resolveWarning } from './reminderWarnings';

/**
 * Call after setting a reminder on a screen without a `ReminderAccessBanner`. Shows the system's
 * prompt the first time, and a toast if the reminder will not arrive on time. Never rejects.
 */
export async function requestReminderAccess(services: Services): Promise<void> {
  const previousAccess = services.reminders.status.getState().access;
  const access = await services.reminders.requestAccess().catch((error: unknown) => {
    logError(error);
    return 'failed' as const;
  });
  // A late reminder still arrives, so that is said once.
  if (access === 'granted' || (access === 'inexact' && previousAccess === 'inexact')) {
    return;
  }
  const { title, actionLabel } = REMINDER_WARNINGS[access];
  showToast(title, { label: actionLabel, onPress: () => resolveWarning(services, access) });
}

/** Call after a restore: a backup brings its reminders, but not the permission. Never rejects. */
export async function requestAccessForStoredReminders(services: Services): Promise<void> {
  if (await loadHasReminders(services, getToday(services.clock)).catch(logError)) {
    await requestReminderAccess(services);
  }
}
