import { useServices, useSettings } from '@/features/core';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import {
  countDaysLeft,
  type DeletedRecordListItem,
} from '@/shared/domain/recentlyDeleted/deletedRecord';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { describeDeletedRecord, ENTITY_STYLES } from '../describeDeletedRecord';

interface DeletedRecordRowProps {
  record: DeletedRecordListItem;
  onPress: (record: DeletedRecordListItem) => void;
}

export function DeletedRecordRow({ record, onPress }: DeletedRecordRowProps) {
  const { clock } = useServices();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { icon, color } = ENTITY_STYLES[record.entityName];
  const { title, detail } = describeDeletedRecord(record, units, formatter);
  const dayCount = countDaysLeft(record.deletedAt, clock.getTime());
  return (
    <ListRow
      title={title}
      subtitle={`${detail} · ${formatter.formatCount(dayCount, 'day')} left`}
      leading={<Tile icon={icon} color={color} />}
      trailing={<Icon name="more-horizontal" size={18} color="textSecondary" />}
      onPress={() => onPress(record)}
    />
  );
}
