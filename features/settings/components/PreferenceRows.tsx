import { runWrite, useServices, useSettings } from '@/features/core';
import { ReminderSettingsRow } from '@/features/reminders';
import { updateSettings } from '@/repositories/settings';
import { RowGroup } from '@/shared/components/RowGroup';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import type { Settings } from '@/shared/domain/settings';

import { OptionRow } from './OptionRow';

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres', subtitle: 'Pace and splits per kilometre' },
  { value: 'mi', label: 'Miles', subtitle: 'Pace and splits per mile' },
] as const;

const APPEARANCE_OPTIONS = [
  {
    value: 'system',
    label: 'System',
    subtitle: 'Follows your phone',
    leading: <Tile icon="smartphone" color={PALETTE.slate.light} />,
  },
  { value: 'light', label: 'Light', leading: <Tile icon="sun" color={PALETTE.amber.light} /> },
  { value: 'dark', label: 'Dark', leading: <Tile icon="moon" color={PALETTE.violet.light} /> },
] as const;

const SPLIT_SUBTITLES = { km: 'After every kilometre', mi: 'After every mile' };

export function PreferenceRows() {
  const services = useServices();
  const settings = useSettings();

  function saveChanges(changes: Partial<Settings>) {
    void runWrite(() => updateSettings(services, changes));
  }

  return (
    <RowGroup>
      <OptionRow
        title="Units"
        leading={<Tile icon="map" color={PALETTE.green.light} />}
        options={UNIT_OPTIONS}
        value={settings.units}
        onChange={(units) => saveChanges({ units })}
      />
      <SwitchRow
        title="Voice cues"
        subtitle="Spoken updates while you run"
        leading={<Tile icon="volume-2" color={PALETTE.amber.light} />}
        isOn={settings.voiceCues}
        onChange={(voiceCues) => saveChanges({ voiceCues })}
      />
      <SwitchRow
        title="Spoken splits"
        subtitle={settings.voiceCues ? SPLIT_SUBTITLES[settings.units] : 'Needs voice cues'}
        leading={<Tile icon="flag" color={PALETTE.teal.light} />}
        isOn={settings.voiceCues && settings.spokenSplits}
        isDisabled={!settings.voiceCues}
        onChange={(spokenSplits) => saveChanges({ spokenSplits })}
      />
      <ReminderSettingsRow />
      <OptionRow
        title="Appearance"
        leading={<Tile icon="moon" color={PALETTE.violet.light} />}
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => saveChanges({ appearance })}
      />
    </RowGroup>
  );
}
