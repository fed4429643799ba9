import type { IconName } from '@/shared/components/Icon';
import { PALETTE } from '@/shared/constants/colors';
import type { Formatter } from '@/shared/domain/formatter';
import type {
  DeletableEntityName,
  DeletedRecordListItem,
} from '@/shared/domain/recentlyDeleted/deletedRecord';
import { toUnitDistance } from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';
import { toSingleLine } from '@/shared/utils/text';

export const KINDS: Record<DeletableEntityName, { label: string; icon: IconName; color: string }> =
  {
    Note: { label: 'Note', icon: 'edit-3', color: PALETTE.amber.light },
    Task: { label: 'Task', icon: 'check-circle', color: PALETTE.blue.light },
    Run: { label: 'Run', icon: 'activity', color: PALETTE.green.light },
    ExerciseEntry: { label: 'Training', icon: 'bar-chart-2', color: PALETTE.violet.light },
    MeditationSession: { label: 'Meditation', icon: 'wind', color: PALETTE.teal.light },
  };

export function describeDeletedRecord(
  { entityName, title, date, distanceMeters, minutes }: DeletedRecordListItem,
  units: Units,
  { formatNumber, formatDate }: Formatter,
): { title: string; detail: string } {
  const { label } = KINDS[entityName];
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
