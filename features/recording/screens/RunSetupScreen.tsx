import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { useExclusiveWrite, useServices, useSettings } from '@/features/core';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackScreen } from '@/shared/components/StackScreen';
import { SPACING } from '@/shared/constants/layout';
import { canRecordWith } from '@/shared/domain/recording/locationAccess';
import {
  createTargetFieldSchema,
  DEFAULT_TARGETS,
  formatTargetField,
  getCoveringTarget,
  type RunGoal,
} from '@/shared/domain/recording/target';
import type { RunMode } from '@/shared/domain/runs/run';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { BackgroundAccessBanner } from '../components/BackgroundAccessBanner';
import { GpsStatusCard } from '../components/GpsStatus';
import { LocationAccessBanner } from '../components/LocationAccessBanner';
import { TargetPicker } from '../components/TargetPicker';
import { useActiveRun } from '../hooks/useActiveRun';
import { useLocationAccess } from '../hooks/useLocationAccess';

const MODE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'target', label: 'Distance' },
] as const;

export function RunSetupScreen({ navigation, route }: ScreenProps<'RunSetup'>) {
  const { targetMeters } = route.params;
  const { recorder, adapters } = useServices();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const runExclusiveWrite = useExclusiveWrite();
  const access = useLocationAccess();
  const activeRunId = useActiveRun((run) => run.id);

  const [mode, setMode] = useState<RunMode>(targetMeters === undefined ? 'open' : 'target');
  const [targetText, setTargetText] = useState(() =>
    formatTargetField(
      targetMeters === undefined ? DEFAULT_TARGETS[units] : getCoveringTarget(targetMeters, units),
      formatter,
    ),
  );
  const [isErrorShown, setIsErrorShown] = useState(false);
  const parsedTarget = v.safeParse(createTargetFieldSchema(units), targetText);

  // Follows Start, and also redirects a second run to the one that is active.
  useEffect(() => {
    if (activeRunId !== undefined) {
      navigation.replace('LiveRun');
    }
  }, [activeRunId, navigation]);

  function startRun(goal: RunGoal) {
    adapters.haptics.playFeedback('light');
    void runExclusiveWrite(() => recorder.startRun(goal));
  }

  function handleStart() {
    if (mode === 'open') {
      startRun({ mode });
    } else if (parsedTarget.success) {
      startRun({ mode, targetMeters: parsedTarget.output });
    } else {
      setIsErrorShown(true);
    }
  }

  return (
    <StackScreen
      title="New run"
      footer={
        <>
          {canRecordWith(access) && <GpsStatusCard />}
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
          onChange={setMode}
        />
        <LocationAccessBanner access={access} />
        {access === 'whileInUse' && <BackgroundAccessBanner />}
        <View style={styles.goal}>
          {mode === 'open' ? (
            <EmptyState title="Just run" message="No target. Go as far as feels good today." />
          ) : (
            <TargetPicker
              text={targetText}
              errorMessage={isErrorShown ? parsedTarget.issues?.[0].message : undefined}
              onChangeText={(text) => {
                setTargetText(text);
                setIsErrorShown(false);
              }}
              onBlur={() => setIsErrorShown(true)}
            />
          )}
        </View>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: 0 },
  goal: { flexGrow: 1, justifyContent: 'center' },
});
