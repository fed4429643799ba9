import { useCategoryCreation } from '@/features/training';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import type { TaskActivity } from '@/shared/domain/planner/task';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';

import { PickerRow } from './PickerRow';

/** An option's value is null, `run`, `meditation` or a category id. */
function toOptionValue(activity: TaskActivity | null): string | null {
  return activity?.kind === 'training' ? activity.categoryId : (activity?.kind ?? null);
}

function toActivity(optionValue: string): TaskActivity {
  if (optionValue === 'run') {
    return { kind: 'run', distanceMeters: null };
  }
  return optionValue === 'meditation'
    ? { kind: 'meditation' }
    : { kind: 'training', categoryId: optionValue };
}

interface ActivityRowProps {
  categories: readonly ExerciseCategory[];
  value: TaskActivity | null;
  onChange: (activity: TaskActivity | null) => void;
}

export function ActivityRow({ categories, value, onChange }: ActivityRowProps) {
  function selectOption(optionValue: string | null) {
    if (optionValue !== toOptionValue(value)) {
      onChange(optionValue === null ? null : toActivity(optionValue));
    }
  }

  const createCategory = useCategoryCreation(categories, selectOption);
  return (
    <PickerRow
      title="Activity"
      icon="activity"
      color={PALETTE.amber.light}
      value={toOptionValue(value)}
      onChange={selectOption}
      options={[
        {
          value: null,
          label: 'None',
          subtitle: 'You check it off yourself',
          leading: <Tile icon="minus" color={PALETTE.slate.light} />,
        },
        {
          value: 'run',
          label: 'Run',
          subtitle: 'Saving a run checks it off',
          leading: <Tile icon="activity" color={PALETTE.green.light} />,
        },
        {
          value: 'meditation',
          label: 'Meditation',
          subtitle: 'Saving a session checks it off',
          leading: <Tile icon="wind" color={PALETTE.teal.light} />,
        },
        ...categories.map(({ id, name, icon, color }) => ({
          value: id,
          label: name,
          subtitle: 'Logging this training checks it off',
          leading: <Tile icon={icon} name={name} color={color} />,
        })),
      ]}
      createAction={{ label: 'New training category', onPress: createCategory }}
    />
  );
}
