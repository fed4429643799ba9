import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { runWrite, useExclusiveWrite, useServices, useSettings } from '@/features/core';
import { updateSettings } from '@/repositories/settings';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackScreen } from '@/shared/components/StackScreen';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import { canRecordWith } from '@/shared/domain/recording/locationAccess';
import { DEFAULT_RUN_SETUP, type RunSetup } from '@/shared/domain/recording/runGoal';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { BackgroundAccessBanner } from '../components/BackgroundAccessBanner';
import { GpsStatusLine } from '../components/GpsStatus';
import { LocationAccessBanner } from '../components/LocationAccessBanner';
import { TargetPicker } from '../components/TargetPicker';
import { WorkoutPicker } from '../components/WorkoutPicker';
import { useActiveRun } from '../hooks/useActiveRun';
import { useLocationAccess } from '../hooks/useLocationAccess';
import { createDistanceScale, createTimeScale } from '../targetScales';

const MODE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'target', label: 'Distance' },
  { value: 'time', label: 'Time' },
  { value: 'workout', label: 'Intervals' },
] as const;

function AutoPauseSwitch() {
  const services = useServices();
  return (
    <RowGroup>
      <SwitchRow
        title="Auto-pause"
        subtitle="Pauses when you stop"
        leading={<Tile icon="pause" color={PALETTE.slate.light} />}
        isOn={useSettings().autoPause}
        onChange={(autoPause) => void runWrite(() => updateSettings(services, { autoPause }))}
      />
    </RowGroup>
  );
}

export function RunSetupScreen({ navigation, route }: ScreenProps<'RunSetup'>) {
  const { goal, taskId } = route.params;
  const services = useServices();
  const { units, runSetup } = useSettings();
  const { formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();
  const access = useLocationAccess();
  const activeRunId = useActiveRun((run) => run.id);

  const [setup, setSetup] = useState<RunSetup>({ ...(runSetup ?? DEFAULT_RUN_SETUP), ...goal });
  const [targetState, setTargetState] = useState<'valid' | 'invalid' | 'rejected'>('valid');
  const { mode } = setup;

  // Follows Start, and also redirects a second run to the one that is active.
  useEffect(() => {
    if (activeRunId !== undefined) {
      navigation.replace('LiveRun');
    }
  }, [activeRunId, navigation]);

  /** Null stands for a typed target that is not valid. */
  function changeSetup(changes: Partial<RunSetup> | null) {
    setSetup({ ...setup, ...changes });
    setTargetState(changes ? 'valid' : 'invalid');
  }

  async function startRun() {
    // A task's goal belongs to that task, and does not replace the user's own setup.
    if (!goal) {
      await updateSettings(services, { runSetup: setup });
    }
    await services.recorder.startRun(setup, taskId);
  }

  function handleStart() {
    if (targetState === 'valid') {
      services.adapters.haptics.playFeedback('light');
      void runExclusiveWrite(startRun);
    } else {
      setTargetState('rejected');
    }
  }

  return (
    <StackScreen
      title="New run"
      footer={
        <>
          {canRecordWith(access) && <GpsStatusLine />}
          <Button
            label="Start"
            icon="play"
            size="large"
            isDisabled={!canRecordWith(access)}
            onPress={handleStart}
          />
        </>
      }
    >
      <ScrollContent style={styles.content}>
        <SegmentedControl
          accessibilityLabel="Run type"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(nextMode) => nextMode !== mode && changeSetup({ mode: nextMode })}
        />
        <LocationAccessBanner access={access} />
        {access === 'whileInUse' && <BackgroundAccessBanner />}
        <View style={styles.goal}>
          {mode === 'open' && (
            <EmptyState
              motif={access && !canRecordWith(access) ? undefined : 'runs'}
              title="Just run"
              message="No target. Go as far as feels good today."
            />
          )}
          {mode === 'target' && (
            <TargetPicker
              scale={createDistanceScale(units, formatter)}
              initialValue={setup.targetMeters}
              isErrorShown={targetState === 'rejected'}
              onChange={(value) => changeSetup(value === null ? null : { targetMeters: value })}
            />
          )}
          {mode === 'time' && (
            <TargetPicker
              scale={createTimeScale(formatter)}
              initialValue={setup.targetSeconds}
              isErrorShown={targetState === 'rejected'}
              onChange={(value) => changeSetup(value === null ? null : { targetSeconds: value })}
            />
          )}
          {mode === 'workout' && (
            <WorkoutPicker
              workout={setup.workout}
              onChange={(workout) => changeSetup({ workout })}
            />
          )}
        </View>
        <AutoPauseSwitch />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: 0 },
  goal: { flexGrow: 1, justifyContent: 'center' },
});
