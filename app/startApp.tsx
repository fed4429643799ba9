import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import type { Services } from '@/services/createServices';
import { createServicesLoader } from '@/services/createServicesLoader';
import type { Adapters } from '@/shared/types/adapters';
import { logError } from '@/shared/utils/errors';

import { App } from './App';

/** Registers the app with `adapters`, inside `Wrapper`, and returns the loader of its services. */
export function startApp(
  adapters: Adapters,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): () => Promise<Services> {
  const loadServices = createServicesLoader(adapters);
  preventAutoHideAsync().catch(logError);
  registerRootComponent(() => (
    <Wrapper>
      <App adapters={adapters} loadServices={loadServices} />
    </Wrapper>
  ));
  return loadServices;
}
