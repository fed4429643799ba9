import { useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import {
  runWrite,
  showLinkedTaskToast,
  useEditor,
  useQueryOnce,
  useServices,
} from '@/features/core';
import { loadTrimPreview, trimRun, type TrimPreview } from '@/repositories/runs/runTrim';
import { Button } from '@/shared/components/Button';
import { FormScreen } from '@/shared/components/FormScreen';
import { showToast } from '@/shared/components/overlays/toastStore';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { getTrimmedMeters } from '@/shared/domain/runs/trim';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { ScreenProps } from '@/shared/types/navigation';

import { RouteMap } from '../components/RouteMap';
import { RunFallback } from '../components/RunFallback';
import { RunFigures } from '../components/RunFigures';
import { TrimSlider } from '../components/TrimSlider';
import { TrimSteps } from '../components/TrimSteps';

const TITLE = 'Trim the end';
const MAP_HEIGHT_FRACTION = 0.26;

function TrimEditor({ preview }: { preview: TrimPreview }) {
  const { run, route, samples, speeds, minSeconds, maxSeconds } = preview;
  const styles = useStyles();
  const services = useServices();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const form = useForm({ defaultValues: { seconds: run.movingSeconds } });
  const editor = useEditor(form);
  const seconds = useWatch({ control: form.control, name: 'seconds' });
  const isTrimmed = seconds < maxSeconds;
  const trimmedRun = {
    movingSeconds: seconds,
    // maxSeconds is rounded, so the last point can be later.
    distanceMeters: getTrimmedMeters(samples, isTrimmed ? seconds : Infinity),
  };

  function setSeconds(value: number) {
    const clampedValue = Math.min(maxSeconds, Math.max(minSeconds, value));
    form.setValue('seconds', clampedValue, { shouldDirty: true });
  }

  async function saveTrim() {
    if (seconds === run.movingSeconds) {
      return;
    }
    const linkedTask = await trimRun(services, run.id, seconds);
    showToast(isTrimmed ? `Trimmed to ${formatDuration(seconds)}` : 'The whole run is back', {
      label: 'Undo',
      onPress: () => void runWrite(() => trimRun(services, run.id, run.movingSeconds)),
    });
    showLinkedTaskToast(services, [linkedTask]);
  }

  const stepProps = { seconds, minSeconds, maxSeconds, onChange: setSeconds };
  return (
    <FormScreen title={TITLE} onSave={() => editor.save(saveTrim)}>
      <RunFigures run={trimmedRun} />
      {route && (
        <View style={styles.map}>
          <RouteMap route={route} run={trimmedRun} height={mapHeight} />
        </View>
      )}
      <View style={styles.controls}>
        <TrimSlider
          speeds={speeds}
          seconds={seconds}
          maxSeconds={maxSeconds}
          onChange={setSeconds}
        />
        <TrimSteps unit="minute" {...stepProps} />
        <TrimSteps unit="second" {...stepProps} />
        <Text variant="detail" color="textSecondary" isCentered>
          {isTrimmed
            ? `The last ${formatDuration(maxSeconds - seconds)} is left out. You can bring it back at any time.`
            : 'The bars show your speed. Drag the handle to where you stopped running.'}
        </Text>
        {isTrimmed && (
          <Button
            label="Keep the whole run"
            variant="plain"
            icon="rotate-ccw"
            onPress={() => setSeconds(maxSeconds)}
          />
        )}
      </View>
    </FormScreen>
  );
}

export function RunTrimScreen({ route }: ScreenProps<'RunTrim'>) {
  const query = useQueryOnce(loadTrimPreview, route.params.runId);
  return query.data ? (
    <TrimEditor preview={query.data} />
  ) : (
    <RunFallback title={TITLE} isModal query={query} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { padding: SPACING.sm, borderRadius: RADII.card, backgroundColor: colors.routeGround },
  controls: { gap: SPACING.md },
}));
