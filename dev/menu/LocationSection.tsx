import { useStore } from 'zustand';

import { runWrite } from '@/features/core';
import { Button } from '@/shared/components/Button';

import { parseRouteFile } from '../routes/parseRouteFile';
import { SAMPLE_ROUTES, type SampleRouteName } from '../routes/sampleRoutes';
import { MenuSection, type SectionProps } from './MenuSection';

const ACCESS_OPTIONS = [
  ['undetermined', 'Not asked'],
  ['denied', 'Denied'],
  ['approximate', 'Approximate'],
  ['servicesOff', 'Services off'],
  ['whileInUse', 'While in use'],
  ['always', 'Always'],
] as const;

const SIGNAL_OPTIONS = [
  ['ready', 'Good'],
  ['weak', 'Weak'],
  ['searching', 'None'],
] as const;

const SPEED_OPTIONS = [1, 10, 30, 60].map((speed) => [speed, `${speed}×`] as const);

const RELOAD_OPTIONS = [
  ['stopped', 'Stops tracking'],
  ['deliveringInBackground', 'Keeps tracking'],
] as const;

const ROUTE_OPTIONS = Object.keys(SAMPLE_ROUTES).map((name) => [name, name] as const);

interface OptionButtonsProps<Value> {
  options: readonly (readonly [value: Value, label: string])[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionButtons<Value>({ options, value, onChange }: OptionButtonsProps<Value>) {
  return options.map(([optionValue, label]) => (
    <Button
      key={label}
      label={label}
      variant={optionValue === value ? 'tonal' : 'neutral'}
      onPress={() => onChange(optionValue)}
    />
  ));
}

export function LocationSection({ devTools }: SectionProps) {
  const { location, routeReplay, filePicker } = devTools.adapters;
  const { access, updateStateAfterKill } = useStore(location.state);
  const routeName = useStore(routeReplay.route, (route) => route.name);
  const speed = useStore(routeReplay.playback, (playback) => playback.speed);
  const signal = useStore(routeReplay.playback, (playback) => playback.signal);

  async function pickRouteFile() {
    const [file] = await filePicker.pickFiles({ isMultiple: false });
    if (file) {
      const text = new TextDecoder().decode(await file.readBytes(0, file.sizeBytes));
      routeReplay.selectFileRoute(await file.readName(), parseRouteFile(text));
    }
  }

  return (
    <>
      <MenuSection title="Location permission">
        <OptionButtons
          options={ACCESS_OPTIONS}
          value={access}
          onChange={(value) => location.state.setState({ access: value })}
        />
      </MenuSection>
      <MenuSection title="GPS signal">
        <OptionButtons
          options={SIGNAL_OPTIONS}
          value={signal}
          onChange={(value) => routeReplay.playback.setState({ signal: value })}
        />
      </MenuSection>
      <MenuSection title={`Route to replay during a run: ${routeName}`}>
        <OptionButtons
          options={ROUTE_OPTIONS}
          value={routeName}
          onChange={(name) => routeReplay.selectSampleRoute(name as SampleRouteName)}
        />
        <Button
          label="Route file…"
          variant="neutral"
          onPress={() => void runWrite(pickRouteFile, 'The route file could not be read.')}
        />
      </MenuSection>
      <MenuSection title="Replay speed">
        <OptionButtons
          options={SPEED_OPTIONS}
          value={speed}
          onChange={(value) => routeReplay.playback.setState({ speed: value })}
        />
      </MenuSection>
      <MenuSection title="A reload during a run">
        <OptionButtons
          options={RELOAD_OPTIONS}
          value={updateStateAfterKill}
          onChange={(value) => location.state.setState({ updateStateAfterKill: value })}
        />
      </MenuSection>
    </>
  );
}
