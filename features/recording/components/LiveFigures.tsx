import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import { useSettings } from '@/features/core';
import { formatRunFigures } from '@/features/runs';
import { Text } from '@/shared/components/Text';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import { isPaused } from '@/shared/domain/recording/activeRun';
import { UNIT_NAMES } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { getFittedFigureStyle } from '../getFittedFigureStyle';
import { useActiveRun, useLiveTotals } from '../hooks/useActiveRun';
import { LiveProgress } from './LiveProgress';

const MAX_DISTANCE_FONT_SIZE = 124;
/** Caps the distance by the window's height, so that all three figures fit on a small phone. */
const DISTANCE_HEIGHT_FRACTION = 0.16;

interface LiveFigureProps {
  value: string;
  label: string;
  valueStyle: TextStyle;
}

function LiveFigure({ value, label, valueStyle }: LiveFigureProps) {
  const isDimmed = useActiveRun(isPaused);
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`}>
      <Text
        variant="hero"
        color={isDimmed ? 'textSecondary' : 'text'}
        isTabular
        isCentered
        numberOfLines={1}
        style={valueStyle}
      >
        {value}
      </Text>
      <Text variant="overline" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

/** The only part of Live Run that a fix or a tick renders again. */
export function LiveFigures() {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { width, height } = useWindowDimensions();
  const { distance, duration, pace } = formatRunFigures(useLiveTotals(), units, formatter);

  const contentWidth = width - 2 * SCREEN_GUTTER;
  const distanceStyle = getFittedFigureStyle(
    distance,
    contentWidth,
    Math.min(MAX_DISTANCE_FONT_SIZE, Math.round(height * DISTANCE_HEIGHT_FRACTION)),
  );
  const columnStyle = getFittedFigureStyle(
    duration.length > pace.length ? duration : pace,
    contentWidth / 2 - SPACING.sm,
    TEXT_STYLES.figure.fontSize,
  );

  return (
    <View style={styles.figures}>
      <LiveFigure value={distance} label={UNIT_NAMES[units].plural} valueStyle={distanceStyle} />
      <LiveProgress />
      <View style={styles.columns}>
        <View style={styles.column}>
          <LiveFigure value={duration} label="Time" valueStyle={columnStyle} />
        </View>
        <View style={styles.column}>
          <LiveFigure value={pace} label={`Avg pace /${units}`} valueStyle={columnStyle} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
