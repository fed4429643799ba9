import { useState, type ComponentProps } from 'react';

import { Button } from '@/shared/components/Button';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';
import { Tile } from '@/shared/components/Tile';
import { SPACING } from '@/shared/constants/layout';

interface PickerRowProps<Value extends string | number | null> {
  title: string;
  icon: IconName;
  color: string;
  options: ComponentProps<typeof OptionSheet<Value>>['options'];
  value: Value;
  onChange: (value: Value) => void;
  /** A button below the options that creates another one. */
  createAction?: { label: string; onPress: () => void };
}

/** A form row that shows its selected option and opens a sheet to change it. */
export function PickerRow<Value extends string | number | null>({
  title,
  icon,
  color,
  createAction,
  ...selection
}: PickerRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        title={title}
        value={selection.options.find((option) => option.value === selection.value)?.label}
        leading={<Tile icon={icon} color={color} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet {...selection} title={title} isVisible={isSheetVisible} onClose={closeSheet}>
        {createAction && (
          <Button
            label={createAction.label}
            icon="plus"
            variant="tonal"
            onPress={() => {
              closeSheet();
              createAction.onPress();
            }}
            style={{ marginTop: SPACING.sm }}
          />
        )}
      </OptionSheet>
    </>
  );
}
