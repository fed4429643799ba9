import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNow, useSettings } from '@/features/core';
import { Button } from '@/shared/components/Button';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Landscape } from '@/shared/components/Landscape';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { MS_PER_MINUTE } from '@/shared/domain/localDate';
import type { MeditationTimer } from '@/shared/domain/meditation/meditationTimer';
import { getTimeOfDay } from '@/shared/domain/timeOfDay';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { useStartMeditation } from '../hooks/useStartMeditation';
import { useTimerReading } from '../hooks/useTimerReading';

const MAX_HEIGHT = 300;
/** Keeps the durations below the card in view on a small phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

interface HeadlineProps {
  value: string;
  unit?: string;
  icon: IconName;
  caption: string;
}

function Headline({ value, unit, icon, caption }: HeadlineProps) {
  return (
    <View accessible role="group" aria-label={`${[value, unit].join(' ').trim()}, ${caption}`}>
      <View style={styles.figure}>
        <Text variant="figure" isTabular>
          {value}
        </Text>
        {unit !== undefined && <Text maxFontSizeMultiplier={1.3}>{unit}</Text>}
      </View>
      <View style={styles.caption}>
        <Icon name={icon} size={14} />
        <Text variant="detail" style={styles.captionText}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

function NextSession() {
  const { meditationMinutes, bellIntervalMinutes, ambientSound } = useSettings();
  const { formatter } = useLocalContext();
  const startMeditation = useStartMeditation();

  function describeSounds(minutes: number) {
    const hasIntervals = bellIntervalMinutes !== null && bellIntervalMinutes < minutes;
    if (hasIntervals) {
      const bells = `Bell every ${formatter.formatNumber(bellIntervalMinutes)} min`;
      return ambientSound ? `${bells}, with waves` : bells;
    }
    return ambientSound ? 'Two bells, with waves' : 'Bell at the start and the end';
  }

  return (
    <>
      {meditationMinutes === null ? (
        <Headline value="Open" icon="clock" caption="Counts up until you stop" />
      ) : (
        <Headline
          value={formatter.formatNumber(meditationMinutes)}
          unit="min"
          icon="bell"
          caption={describeSounds(meditationMinutes)}
        />
      )}
      <Button
        label="Start"
        icon="play"
        size="large"
        onPress={startMeditation}
        style={styles.button}
      />
    </>
  );
}

function CurrentSession({ timer }: { timer: MeditationTimer }) {
  const navigation = useStackNavigation();
  const { duration, caption } = useTimerReading(timer);
  const isPaused = timer.pausedAt !== null;
  return (
    <>
      <Headline
        value={duration}
        unit={caption}
        icon={isPaused ? 'pause' : 'wind'}
        caption={isPaused ? 'Paused' : 'In progress'}
      />
      <Button
        label="Return"
        icon="maximize-2"
        size="large"
        onPress={() => navigation.navigate('Meditation')}
        style={styles.button}
      />
    </>
  );
}

/** Starts the next session, or leads to the one in progress, over the sky of this hour. */
export function TimerCard({ timer }: { timer: MeditationTimer | null }) {
  const { timeZone } = useLocalContext();
  const { minuteOfDay } = toLocalDateTime(useNow(MS_PER_MINUTE), timeZone);
  const minHeight = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <View style={[styles.card, { minHeight }]}>
      <Landscape region="card" timeOfDay={getTimeOfDay(minuteOfDay)} />
      {timer ? <CurrentSession timer={timer} /> : <NextSession />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xl,
    padding: SPACING.xl,
    paddingTop: SPACING.xxl,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  figure: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    marginTop: SPACING.xs,
  },
  captionText: { flexShrink: 1 },
  button: { minWidth: 230 },
});
