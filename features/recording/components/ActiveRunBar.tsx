import { useSettings } from '@/features/core';
import { describeTotals } from '@/features/runs';
import { ReturnBar } from '@/shared/components/ReturnBar';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { useActiveRun, useLiveTotals } from '../hooks/useActiveRun';
import { useRunStatus } from '../hooks/useRunStatus';

const STATUSES = {
  recording: { label: 'Recording', icon: 'activity' },
  paused: { label: 'Run paused', icon: 'pause' },
  autoPaused: { label: 'Auto-paused', icon: 'pause' },
  noLocation: { label: 'No location', icon: 'alert-triangle' },
  storageFailure: { label: 'Not saving', icon: 'alert-triangle' },
} as const;

function LiveTotalsText() {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  return describeTotals(useLiveTotals(), units, formatter);
}

/** Sits above the tab bar while a run is active, and leads back to it. */
export function ActiveRunBar() {
  const navigation = useStackNavigation();
  const runStatus = useRunStatus();
  const hasStorageFailure = useActiveRun((run) => run.hasStorageFailure);
  if (!runStatus) {
    return null;
  }
  const status = STATUSES[hasStorageFailure ? 'storageFailure' : runStatus];
  return (
    <ReturnBar
      {...status}
      accessibilityLabel={`${status.label}. Return to run`}
      onPress={() => navigation.navigate('LiveRun')}
    >
      <LiveTotalsText />
    </ReturnBar>
  );
}
