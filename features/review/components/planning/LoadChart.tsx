import { View } from 'react-native';

import type { PlannedDay, WeekAhead } from '@/repositories/review/planning';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { getChartFill } from '@/shared/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { LocalDate } from '@/shared/domain/localDate';
import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';

import { describeLoad } from '../../weekAhead';

/** The height of one task's block with its gap, until the fullest day needs smaller ones. */
const BLOCK_PITCH = 13;
const MIN_PLOT_HEIGHT = 52;
const MAX_PLOT_HEIGHT = 110;
const BLOCK_GAP_FRACTION = 0.2;

interface LoadChartProps {
  week: WeekAhead;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
}

/** One block for each task, stacked by life area. A tap selects a day, and another clears it. */
export function LoadChart({ week: { days, areas }, selectedDate, onSelect }: LoadChartProps) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { formatter } = useLocalContext();
  // Seven touch targets fit a narrow window only if the card extends into the gutter.
  const isNarrow = useIsNarrowWindow();
  const maxCount = Math.max(1, ...days.map(({ tasks }) => tasks.length));
  const pitch = Math.min(BLOCK_PITCH, MAX_PLOT_HEIGHT / maxCount);
  const groups = [
    ...areas.map(({ name, color }) => ({ name, label: name, color: getChartFill(color, scheme) })),
    { name: undefined, label: 'No life area', color: colors.switchOff },
  ];
  const countByGroup = (tasks: PlannedDay['tasks']) =>
    groups
      .map((group) => ({
        ...group,
        count: tasks.filter(({ lifeArea }) => lifeArea?.name === group.name).length,
      }))
      .filter(({ count }) => count > 0);

  function renderDay({ date, tasks }: PlannedDay) {
    const dayGroups = countByGroup(tasks);
    const hasRun = tasks.some(({ activity }) => activity?.kind === 'run');
    const isSelected = date === selectedDate;
    const labels = [
      formatter.formatDate(date, 'weekday'),
      formatter.formatCount(tasks.length, 'task'),
      ...dayGroups.map(({ label, count }) => `${label} ${formatter.formatNumber(count)}`),
      ...(hasRun ? ['with a run'] : []),
    ];
    const blockColors = dayGroups.flatMap(({ color, count }) =>
      new Array<string>(count).fill(color),
    );
    return (
      <Touchable
        key={date}
        accessibilityLabel={labels.join(', ')}
        aria-expanded={isSelected}
        onPress={() => onSelect(isSelected ? null : date)}
        style={[styles.day, isSelected && styles.selected]}
      >
        <View
          style={[
            styles.stack,
            {
              height: Math.max(MIN_PLOT_HEIGHT, pitch * maxCount),
              gap: pitch * BLOCK_GAP_FRACTION,
            },
          ]}
        >
          {blockColors.map((backgroundColor, index) => (
            <View
              key={index}
              style={[styles.block, { height: pitch * (1 - BLOCK_GAP_FRACTION), backgroundColor }]}
            />
          ))}
        </View>
        <Text
          variant="caption"
          color={isSelected ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {formatter.formatDate(date, 'weekdayNarrow')}
        </Text>
        <View style={styles.run}>
          {hasRun && <Icon name="activity" size={14} color="accentText" />}
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={[styles.card, isNarrow && styles.wideCard]}>
      <View style={styles.days}>{days.map(renderDay)}</View>
      <Text variant="detail">{describeLoad(days, formatter)}</Text>
      <View style={styles.legend}>
        {countByGroup(days.flatMap(({ tasks }) => tasks)).map(({ label, color, count }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="caption" color="textSecondary" style={styles.legendText}>
              {`${label} ${formatter.formatNumber(count)}`}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
  wideCard: { marginHorizontal: -SPACING.md },
  days: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -SPACING.sm },
  day: {
    flex: 1,
    minWidth: TARGET_SIZE,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  stack: { flexDirection: 'column-reverse' },
  block: { width: 28, borderRadius: 3 },
  run: { height: 14 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendText: { flexShrink: 1 },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
}));
