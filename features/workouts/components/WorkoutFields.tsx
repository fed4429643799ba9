import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { Button } from '@/shared/components/Button';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { RowGroup } from '@/shared/components/RowGroup';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import {
  MAX_REPEAT_COUNT,
  type StepLength,
  type StepRole,
  type Workout,
} from '@/shared/domain/recording/workout';
import { describeStepLength, getRoleName } from '@/shared/domain/recording/workoutText';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { createStepLength, getAmount, getStepChoices, REPEAT_PRESETS } from '../stepChoices';
import { AmountPicker } from './AmountPicker';

const TILES: Record<StepRole | 'repeatCount', { icon: IconName; color: string }> = {
  warmUp: { icon: 'sunrise', color: PALETTE.amber.light },
  work: { icon: 'zap', color: PALETTE.green.light },
  recovery: { icon: 'wind', color: PALETTE.blue.light },
  repeatCount: { icon: 'repeat', color: PALETTE.violet.light },
  coolDown: { icon: 'sunset', color: PALETTE.amber.light },
};

const KIND_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'time', label: 'Time' },
] as const;
const OPTIONAL_KIND_OPTIONS = [{ value: 'none', label: 'None' }, ...KIND_OPTIONS] as const;

const REPEAT_COUNTS = Array.from({ length: MAX_REPEAT_COUNT }, (_, index) => index + 1);

interface SheetRowProps {
  field: keyof typeof TILES;
  title: string;
  value: string;
  children: ReactNode;
}

function SheetRow({ field, title, value, children }: SheetRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        title={title}
        value={value}
        leading={<Tile {...TILES[field]} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title={title} isVisible={isSheetVisible} onClose={closeSheet}>
        <View style={styles.sheet}>
          {children}
          <Button label="Done" size="large" onPress={closeSheet} />
        </View>
      </Sheet>
    </>
  );
}

interface WorkoutFieldsProps {
  workout: Workout;
  onChange: (workout: Workout) => void;
}

function StepRow({ stepRole, workout, onChange }: WorkoutFieldsProps & { stepRole: StepRole }) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const length = workout[stepRole];
  const isOptional = stepRole === 'warmUp' || stepRole === 'coolDown';
  const describeLength = (value: StepLength) => describeStepLength(value, units, formatter);
  const setLength = (value: StepLength | null) => onChange({ ...workout, [stepRole]: value });

  function selectKind(kind: StepLength['kind'] | 'none') {
    if (kind === 'none') {
      setLength(null);
    } else if (kind !== length?.kind) {
      setLength(createStepLength(kind, getStepChoices(kind, units).defaultAmount));
    }
  }

  return (
    <SheetRow
      field={stepRole}
      title={getRoleName(workout, stepRole)}
      value={length ? describeLength(length) : 'None'}
    >
      <SegmentedControl
        accessibilityLabel="Measured by"
        options={isOptional ? OPTIONAL_KIND_OPTIONS : KIND_OPTIONS}
        value={length?.kind ?? 'none'}
        onChange={selectKind}
      />
      {length && (
        <AmountPicker
          value={getAmount(length)}
          amounts={getStepChoices(length.kind, units).amounts}
          presets={getStepChoices(length.kind, units).presets}
          describeAmount={(amount) => describeLength(createStepLength(length.kind, amount))}
          onChange={(amount) => setLength(createStepLength(length.kind, amount))}
        />
      )}
    </SheetRow>
  );
}

/** The rows that edit a workout. Every value that they offer is valid. */
export function WorkoutFields(props: WorkoutFieldsProps) {
  const { workout, onChange } = props;
  const { formatNumber } = useLocalContext().formatter;
  return (
    <RowGroup>
      <StepRow {...props} stepRole="warmUp" />
      <StepRow {...props} stepRole="work" />
      <StepRow {...props} stepRole="recovery" />
      <SheetRow field="repeatCount" title="Repeats" value={formatNumber(workout.repeatCount)}>
        <AmountPicker
          value={workout.repeatCount}
          amounts={REPEAT_COUNTS}
          presets={REPEAT_PRESETS}
          describeAmount={(count) => formatNumber(count)}
          onChange={(repeatCount) => onChange({ ...workout, repeatCount })}
        />
      </SheetRow>
      <StepRow {...props} stepRole="coolDown" />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ sheet: { gap: SPACING.lg } });
