export { NotificationResponder } from './components/NotificationResponder';
export { ReminderAccessBanner } from './components/ReminderAccessBanner';
export { ReminderSettingsRow } from './components/ReminderSettingsRow';
export { requestAccessForStoredReminders, requestReminderAccess } from './requestReminderAccess';
export { REMINDER_SCREENS } from './routes';
