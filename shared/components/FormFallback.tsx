import type { ComponentProps } from 'react';

import { QueryFallback } from './QueryFallback';
import { StackScreen } from './StackScreen';

/** Takes the position of a `FormScreen` until its initial values have loaded. */
export function FormFallback({ query }: ComponentProps<typeof QueryFallback>) {
  return (
    <StackScreen title="" isModal>
      <QueryFallback query={query} />
    </StackScreen>
  );
}
