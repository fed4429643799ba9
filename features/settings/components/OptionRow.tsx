import { useState, type ReactNode } from 'react';

import { ListRow } from '@/shared/components/ListRow';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';

interface OptionRowProps<Value> {
  title: string;
  leading: ReactNode;
  options: readonly { value: Value; label: string; subtitle?: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option, and opens a sheet to change it. */
export function OptionRow<Value extends string>({ leading, ...sheetProps }: OptionRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        title={title}
        leading={leading}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
