import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { Formatter } from '@/shared/domain/formatter';
import type { LocalDate } from '@/shared/domain/localDate';
import { describeActivity, describeRepeat, PRIORITY_LABELS } from '@/shared/domain/planner/labels';
import type { Units } from '@/shared/domain/settings';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import type { NamedRecord } from '../matchActivity';
import { parseTaskTitle, type TitleSuggestion } from '../parseTaskTitle';

interface TitleSuggestionsProps {
  title: string;
  dueDate: LocalDate;
  lifeAreas: readonly NamedRecord[];
  categories: readonly NamedRecord[];
  units: Units;
  hasActivity: boolean;
  onApply: (suggestion: TitleSuggestion) => void;
}

function listChips(
  { dueDate, repeat, priority, lifeAreaId, activity }: TitleSuggestion,
  { lifeAreas, categories, units }: TitleSuggestionsProps,
  formatter: Formatter,
) {
  const categoryId = activity?.kind === 'training' ? activity.categoryId : null;
  const categoryName = categories.find(({ id }) => id === categoryId)?.name ?? null;
  const chips: { icon: IconName; label: string | null | undefined }[] = [
    { icon: 'calendar', label: dueDate && formatter.formatRelativeDate(dueDate, 'short') },
    { icon: 'repeat', label: repeat && describeRepeat(repeat, formatter) },
    { icon: 'flag', label: priority && PRIORITY_LABELS[priority] },
    { icon: 'compass', label: lifeAreas.find(({ id }) => id === lifeAreaId)?.name },
    {
      icon: 'activity',
      label: activity && describeActivity({ activity, categoryName }, units, formatter),
    },
  ];
  return chips.filter((chip) => chip.label);
}

/** Shows what a typed title says about its task. The form changes only when the user taps it. */
export function TitleSuggestions(props: TitleSuggestionsProps) {
  const { title, dueDate, lifeAreas, categories, hasActivity, onApply } = props;
  const styles = useStyles();
  const { today, formatter } = useLocalContext();
  const suggestion = parseTaskTitle(title, { today, dueDate, lifeAreas, categories, hasActivity });
  if (!suggestion) {
    return null;
  }
  const chips = listChips(suggestion, props, formatter);
  return (
    <Touchable
      accessibilityLabel={`Apply ${chips.map((chip) => chip.label).join(', ')}`}
      onPress={() => onApply(suggestion)}
      style={styles.row}
    >
      <View style={styles.chips}>
        {chips.map(({ icon, label }) => (
          <View key={icon} style={styles.chip}>
            <Icon name={icon} size={14} color="accentText" />
            <Text variant="label" color="accentText" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="bodyStrong" color="accentText">
        Apply
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  label: { flexShrink: 1 },
}));
