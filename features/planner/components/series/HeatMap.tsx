import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  listDates,
  type LocalDate,
} from '@/shared/domain/localDate';
import {
  getHeatMapRange,
  HEAT_MAP_WEEK_COUNT,
  type DayOutcome,
} from '@/shared/domain/planner/seriesStatistics';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const CELL_RADIUS = 4;
const LABEL_WIDTH = 18;
const MONTH_LABEL_WIDTH = 48;

const OUTCOME_LABELS = { done: 'Done', missed: 'Missed', skipped: 'Skipped' } as const;
const LEGEND_OUTCOMES = ['done', 'missed', 'skipped'] as const;

/** The last weeks of a series: a column for each week, and a row for each weekday. */
export function HeatMap({ outcomes }: { outcomes: Record<LocalDate, DayOutcome> }) {
  const styles = useStyles();
  const { today, formatter } = useLocalContext();
  const { startDate } = getHeatMapRange(today);
  const firstWeek = listDates({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) });
  const listWeekly = (date: LocalDate) =>
    Array.from({ length: HEAT_MAP_WEEK_COUNT }, (_, index) => addDays(date, index * DAYS_PER_WEEK));
  const countDays = (outcome: DayOutcome) =>
    Object.values(outcomes).filter((other) => other === outcome).length;
  const summary = LEGEND_OUTCOMES.map((outcome) => `${countDays(outcome)} ${outcome}`).join(', ');
  const getMonthLabel = (monday: LocalDate) =>
    getDayOfMonth(monday) <= DAYS_PER_WEEK ? formatter.formatDate(monday, 'monthShort') : '';

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Last ${HEAT_MAP_WEEK_COUNT} weeks: ${summary}`}
        style={styles.grid}
      >
        <View style={styles.row}>
          <View style={styles.weekday} />
          {listWeekly(startDate).map((monday) => (
            <View key={monday} style={styles.monthColumn}>
              <Text
                variant="caption"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={1.3}
                style={styles.month}
              >
                {getMonthLabel(monday)}
              </Text>
            </View>
          ))}
        </View>
        {firstWeek.map((firstDate) => (
          <View key={firstDate} style={styles.row}>
            <Text
              variant="small"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.weekday}
            >
              {formatter.formatDate(firstDate, 'weekdayNarrow')}
            </Text>
            {listWeekly(firstDate).map((date) => (
              <View key={date} style={styles.column}>
                <View style={[styles.cell, date <= today && styles[outcomes[date] ?? 'free']]} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND_OUTCOMES.map((outcome) => (
          <View key={outcome} style={styles.row}>
            <View style={[styles.cell, styles.swatch, styles[outcome]]} />
            <Text variant="caption" color="textSecondary">
              {OUTCOME_LABELS[outcome]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  weekday: { width: LABEL_WIDTH },
  column: { flex: 1 },
  monthColumn: { flex: 1, alignItems: 'center' },
  month: { width: MONTH_LABEL_WIDTH },
  cell: { aspectRatio: 1, borderRadius: CELL_RADIUS },
  free: { backgroundColor: colors.surfaceRaised },
  done: { backgroundColor: colors.accentText },
  due: { borderWidth: 1.5, borderColor: colors.accentText },
  missed: { borderWidth: 1, borderColor: colors.switchOff, backgroundColor: colors.surfaceRaised },
  skipped: { borderWidth: 1, borderColor: colors.textSecondary, borderStyle: 'dashed' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  swatch: { width: SPACING.md + 2 },
}));
