import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSettings } from '@/features/core';
import { formatRunFigures } from '@/features/runs';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import { formatPace, UNIT_NAMES } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { getFittedFigureStyle } from '../getFittedFigureStyle';
import { useActiveRun, useCurrentStep, useLiveTotals } from '../hooks/useActiveRun';
import { LiveFigure } from './LiveFigure';
import { LiveProgress } from './LiveProgress';
import { LiveStep } from './LiveStep';

const HOUR_SECONDS = 3600;
const MAX_HERO_FONT_SIZE = 124;
// These cap the figures by the window's height, so that all of them fit on a small phone.
const HERO_HEIGHT_FRACTION = 0.14;
const FIGURE_HEIGHT_FRACTION = 0.06;

/** The only part of Live Run that a fix or a tick renders again. */
export function LiveFigures() {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { width, height } = useWindowDimensions();
  const totals = useLiveTotals();
  const currentStep = useCurrentStep();
  const isTimeTarget = useActiveRun((run) => run.goal.mode === 'time');
  const currentSpeed = useActiveRun((run) => run.currentSpeed) ?? 0;
  const text = formatRunFigures(totals, units, formatter);

  const distance = { label: UNIT_NAMES[units].plural, value: text.distance };
  const time = { label: 'Time', value: text.duration };
  const averagePace = { label: `Avg pace /${units}`, value: text.pace };
  const currentPace = {
    label: 'Pace now',
    value: formatPace(HOUR_SECONDS, currentSpeed * HOUR_SECONDS, units),
  };
  const [hero, secondFigure] = isTimeTarget ? [time, distance] : [distance, time];
  const rows = currentStep
    ? [
        [currentPace, distance],
        [time, averagePace],
      ]
    : [[secondFigure], [currentPace, averagePace]];

  const contentWidth = width - 2 * SCREEN_GUTTER;
  const heroFontSize = Math.min(MAX_HERO_FONT_SIZE, Math.round(height * HERO_HEIGHT_FRACTION));
  const longestValue = rows
    .flat()
    .reduce((longest, { value }) => (value.length > longest.length ? value : longest), '');
  const figureStyle = getFittedFigureStyle(
    longestValue,
    contentWidth / 2 - SPACING.sm,
    Math.min(TEXT_STYLES.figure.fontSize, Math.round(height * FIGURE_HEIGHT_FRACTION)),
  );

  return (
    <View style={styles.figures}>
      {currentStep ? (
        <LiveStep
          {...currentStep}
          totals={totals}
          width={contentWidth}
          maxFontSize={heroFontSize}
        />
      ) : (
        <>
          <LiveFigure
            {...hero}
            valueStyle={getFittedFigureStyle(hero.value, contentWidth, heroFontSize)}
          />
          <LiveProgress totals={totals} />
        </>
      )}
      {rows.map((figures, index) => (
        <View key={index} style={styles.row}>
          {figures.map((figure) => (
            <View key={figure.label} style={styles.column}>
              <LiveFigure {...figure} valueStyle={figureStyle} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
