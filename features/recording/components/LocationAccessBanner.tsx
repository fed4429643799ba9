import { runWrite, useServices } from '@/features/core';
import { Banner } from '@/shared/components/Banner';
import type { LocationAccess, LocationSource } from '@/shared/types/location';

interface AccessAction {
  label: string;
  run: (location: LocationSource, access: LocationAccess) => Promise<void>;
}

interface BannerContent {
  title: string;
  message: string;
  actions: AccessAction[];
}

const ALLOW_LOCATION: AccessAction = {
  label: 'Allow location',
  run: (location) => location.requestForegroundPermission(),
};

const OPEN_SETTINGS: AccessAction = {
  label: 'Open settings',
  run: (location, access) => location.openSettings(access),
};

const DENIED_TEXT = {
  title: 'Location isn’t allowed',
  message: 'Daystride needs your location to measure distance and pace. It stays on this phone.',
};

const BANNER_CONTENTS: Partial<Record<LocationAccess, BannerContent>> = {
  undetermined: {
    title: 'Measure your run with GPS',
    message: 'Daystride uses your location for distance, pace and route. It stays on this phone.',
    actions: [ALLOW_LOCATION],
  },
  deniedOnce: { ...DENIED_TEXT, actions: [ALLOW_LOCATION, OPEN_SETTINGS] },
  denied: { ...DENIED_TEXT, actions: [OPEN_SETTINGS] },
  approximate: {
    title: 'Precise location is off',
    message: 'An approximate location is too rough to measure a run. Turn on precise location.',
    actions: [OPEN_SETTINGS],
  },
  servicesOff: {
    title: 'Location services are off',
    message: 'Turn on location in your phone’s settings, so that Daystride can measure your run.',
    actions: [OPEN_SETTINGS],
  },
};

export const ACCESS_FAILURE_MESSAGE = 'That didn’t open. Change location in your phone’s settings.';

/** Explains an `access` that prevents recording, and offers the way to change it. */
export function LocationAccessBanner({ access }: { access: LocationAccess | undefined }) {
  const { location } = useServices().adapters;
  const content = access && BANNER_CONTENTS[access];
  if (!content) {
    return null;
  }
  const { title, message, actions } = content;
  return (
    <Banner
      tone={access === 'undetermined' ? 'accentText' : 'warning'}
      icon="map-pin"
      title={title}
      message={message}
      actions={actions.map(({ label, run }) => ({
        label,
        onPress: () => void runWrite(() => run(location, access), ACCESS_FAILURE_MESSAGE),
      }))}
    />
  );
}
