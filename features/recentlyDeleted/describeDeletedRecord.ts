import type { IconName } from '@/shared/components/Icon';
import { ACTIVITY_STYLES } from '@/shared/constants/activityStyles';
import type { Formatter } from '@/shared/domain/formatter';
import type {
  DeletableEntityName,
  DeletedRecordListItem,
} from '@/shared/domain/recentlyDeleted/deletedRecord';
import { toUnitDistance } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';
import { toSingleLine } from '@/shared/utils/text';

export const ENTITY_STYLES: Record<
  DeletableEntityName,
  { label: string; icon: IconName; color: string }
> = {
  Note: { label: 'Note', ...ACTIVITY_STYLES.note },
  Task: { label: 'Task', ...ACTIVITY_STYLES.task },
  Run: { label: 'Run', ...ACTIVITY_STYLES.run },
  ExerciseEntry: { label: 'Training', ...ACTIVITY_STYLES.training },
  MeditationSession: { label: 'Meditation', ...ACTIVITY_STYLES.meditation },
};

export function describeDeletedRecord(
  { entityName, title, date, distanceMeters, minutes }: DeletedRecordListItem,
  units: Units,
  { formatNumber, formatDate }: Formatter,
): { title: string; detail: string } {
  const { label } = ENTITY_STYLES[entityName];
  const titleParts = [
    title === null ? label : toSingleLine(title),
    distanceMeters !== null && `${formatNumber(toUnitDistance(distanceMeters, units), 2)} ${units}`,
    minutes !== null && `${formatNumber(minutes)} min`,
  ];
  const detailParts = [title !== null && label, date !== null && formatDate(date, 'dayMonthShort')];
  return {
    title: titleParts.filter(Boolean).join(' · '),
    detail: detailParts.filter(Boolean).join(' · '),
  };
}
