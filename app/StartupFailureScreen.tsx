import { useState } from 'react';

import { RecoveryOptions } from '@/features/backup';
import type { Adapters } from '@/shared/types/adapters';

import { FailureScreen } from './FailureScreen';

interface StartupFailureScreenProps {
  adapters: Adapters;
  message: string;
  onRetry: () => void;
}

/** Replaces the app while its database will not open. */
export function StartupFailureScreen({ adapters, message, onRetry }: StartupFailureScreenProps) {
  const [isBusy, setIsBusy] = useState(false);
  return (
    <FailureScreen
      title="Daystride can’t open your data"
      message={message}
      // An attempt in the middle of a recovery would create an empty database.
      onRetry={() => isBusy || onRetry()}
    >
      <RecoveryOptions
        adapters={adapters}
        isBusy={isBusy}
        onBusyChange={setIsBusy}
        onRecovered={onRetry}
      />
    </FailureScreen>
  );
}
