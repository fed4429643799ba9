import { useStore } from 'zustand';

import { runWrite, useServices } from '@/features/core';
import type { Services } from '@/services/createServices';

export const REMINDER_WARNINGS = {
  requestable: {
    title: 'Reminders won’t arrive',
    message: 'Daystride needs your permission to show notifications.',
    actionLabel: 'Allow notifications',
  },
  denied: {
    title: 'Reminders won’t arrive',
    message: 'Notifications for Daystride are off in your phone’s settings.',
    actionLabel: 'Open settings',
  },
  inexact: {
    title: 'Reminders may be late',
    message: 'Allow “Alarms & reminders”, or your phone can hold them for up to an hour.',
    actionLabel: 'Open settings',
  },
  failed: {
    title: 'Reminders may not arrive',
    message: 'Your phone didn’t accept the latest changes.',
    actionLabel: 'Try again',
  },
};

type WarningKind = keyof typeof REMINDER_WARNINGS;

/** Returns why reminders would not arrive on time, or null if they would. */
export function useWarningKind(): WarningKind | null {
  return useStore(useServices().reminders.status, ({ access, hasFailed }) => {
    if (hasFailed) {
      return 'failed';
    }
    return access === 'granted' ? null : access;
  });
}

/** Runs the action of a warning. */
export function resolveWarning({ reminders, adapters }: Services, kind: WarningKind): void {
  void runWrite(async () => {
    if (kind === 'requestable') {
      await reminders.requestAccess();
    } else if (kind !== 'failed') {
      await adapters.notifications.openSettings(kind);
    }
    await reminders.synchronize();
  }, 'That didn’t work. Look for Daystride in your phone’s settings.');
}
