import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TARGET_SIZE } from '@/shared/constants/layout';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly { value: Value; label: string; subtitle?: string; leading?: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Shown below the options, such as a button that creates one. */
  children?: ReactNode;
}

/** A sheet that selects one value and closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            accessibilityLabel={option.label}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          >
            <ListRow
              title={option.label}
              subtitle={option.subtitle}
              leading={option.leading}
              trailing={
                option.value === value && (
                  <View style={{ width: TARGET_SIZE, alignItems: 'center' }}>
                    <Icon name="check" color="accentText" />
                  </View>
                )
              }
            />
          </Touchable>
        ))}
      </View>
      {children}
    </Sheet>
  );
}
