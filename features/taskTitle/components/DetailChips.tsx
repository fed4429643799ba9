import { useExclusiveWrite, useServices, useSettings } from '@/features/core';
import { loadLifeAreas, saveLifeArea } from '@/repositories/direction/lifeAreas';
import type { IconName } from '@/shared/components/Icon';
import { getNextColor } from '@/shared/constants/colors';
import {
  describeActivity,
  describeRepeat,
  formatDueDate,
  PRIORITY_LABELS,
} from '@/shared/domain/planner/labels';
import { hasReminder } from '@/shared/domain/planner/taskTime';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import type { TitleFields } from '../applyTitleDetails';
import type { DetailKind, TitleContext } from '../parseTaskTitle';
import { DetailChip } from './DetailChip';

const ICONS: Record<DetailKind, IconName> = {
  dueDate: 'calendar',
  repeat: 'repeat',
  time: 'bell',
  priority: 'flag',
  lifeAreaId: 'compass',
  activity: 'activity',
};

function NewLifeAreaChip({ name }: { name: string }) {
  const services = useServices();
  const runExclusiveWrite = useExclusiveWrite();

  async function createLifeArea() {
    const color = getNextColor((await loadLifeAreas(services)).map((area) => area.color));
    await saveLifeArea(services, services.generateId(), { name, color, description: null });
  }

  return (
    <DetailChip
      icon="compass"
      label={`Create “${name}”`}
      accessibilityLabel={`Create the life area ${name}`}
      isApplied={false}
      onPress={() => void runExclusiveWrite(createLifeArea)}
    />
  );
}

interface DetailChipsProps {
  kinds: readonly DetailKind[];
  appliedKinds: readonly DetailKind[];
  /** The values that the details of `kinds` set. */
  fields: Partial<TitleFields>;
  context: TitleContext;
  newLifeAreaName: string | undefined;
  onPress: (kind: DetailKind) => void;
}

/** One chip for each detail of a typed title, and the offer to create a tag's life area. */
export function DetailChips(props: DetailChipsProps) {
  const { kinds, appliedKinds, fields, context, newLifeAreaName, onPress } = props;
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { dueDate, repeat, time, priority, lifeAreaId, activity } = fields;
  const categoryId = activity?.kind === 'training' ? activity.categoryId : null;
  const categoryName = context.categories.find(({ id }) => id === categoryId)?.name ?? null;
  const labels: Record<DetailKind, string | null | undefined> = {
    dueDate: formatDueDate(dueDate ?? null, formatter),
    repeat: repeat && describeRepeat(repeat, formatter),
    time: time && formatter.formatTime(time.minuteOfDay),
    priority: priority && PRIORITY_LABELS[priority],
    lifeAreaId: context.lifeAreas.find(({ id }) => id === lifeAreaId)?.name,
    activity: activity && describeActivity({ activity, categoryName }, units, formatter),
  };
  return (
    <>
      {kinds.map((kind) => {
        const label = labels[kind] ?? '';
        const isApplied = appliedKinds.includes(kind);
        return (
          <DetailChip
            key={kind}
            icon={kind === 'time' && !hasReminder(time) ? 'clock' : ICONS[kind]}
            label={label}
            accessibilityLabel={`${isApplied ? 'Remove' : 'Apply'} ${label}`}
            isApplied={isApplied}
            onPress={() => onPress(kind)}
          />
        );
      })}
      {newLifeAreaName !== undefined && <NewLifeAreaChip name={newLifeAreaName} />}
    </>
  );
}
