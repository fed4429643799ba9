import { useState, type ComponentProps } from 'react';

import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { formatDueDate } from '@/shared/domain/planner/labels';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { DueDateSheet } from '../DueDateSheet';

type DueDateRowProps = Omit<ComponentProps<typeof DueDateSheet>, 'isVisible' | 'onClose'>;

export function DueDateRow(props: DueDateRowProps) {
  const { formatter } = useLocalContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        value={formatDueDate(props.value, formatter)}
        leading={<Tile icon="calendar" color={PALETTE.green.light} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <DueDateSheet
        {...props}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
