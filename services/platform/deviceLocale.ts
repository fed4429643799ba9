import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '@/shared/domain/formatter';

export function getDeviceLocale(): LocaleSettings {
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}
