import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import type { RunListItem } from '@/shared/domain/runs/run';
import { THUMBNAIL_SIZE } from '@/shared/domain/runs/thumbnail';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { formatRecordDate } from '@/shared/utils/formatRecordDate';

import { useRunFigures } from '../hooks/useRunFigures';
import { formatRunStartTime, getRunTitle, SOURCE_NAMES } from '../runText';
import { RouteLine } from './RouteLine';

export const RUN_TILE_SIZE = 48;

interface RunRowProps {
  run: RunListItem & { hasOverlap?: boolean };
  /** Shows the start time instead of the date, for a list of one day's runs. */
  isTimeShown?: boolean;
}

/** Opens the detail of a saved run, and the summary of one that is not saved yet. */
export function RunRow({ run, isTimeShown = false }: RunRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const { formatter, today } = useLocalContext();
  const { distance, duration, pace, units } = useRunFigures(run);
  const isSaved = run.state === 'saved';
  const isWalk = run.runType === 'walk';
  const dateText = formatRecordDate(run.date, today, formatter, 'short');
  const startText = isTimeShown ? (formatRunStartTime(run, formatter) ?? 'Indoors') : dateText;
  const overlapText = run.hasOverlap === true && 'Recorded twice?';
  const prompt = isSaved ? overlapText : 'Review';
  const descriptions = [
    `${distance} ${units}`,
    run.name,
    isWalk && 'Walk',
    startText,
    duration,
    `${pace} /${units}`,
    prompt || SOURCE_NAMES[run.source],
  ];
  const details = [startText, duration, isWalk ? 'Walk' : `${pace}\u00A0/${units}`];
  return (
    <Touchable
      accessibilityLabel={descriptions.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(isSaved ? 'RunDetail' : 'RunSummary', { runId: run.id })}
      style={styles.row}
    >
      <View aria-hidden style={[styles.thumbnail, isWalk && styles.walkThumbnail]}>
        {run.thumbnailPath === null ? (
          <Icon name="activity" size={22} color={isWalk ? 'textSecondary' : 'accentText'} />
        ) : (
          <Svg
            width={RUN_TILE_SIZE}
            height={RUN_TILE_SIZE}
            viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}
          >
            <RouteLine
              d={run.thumbnailPath}
              stroke={isWalk ? colors.textSecondary : colors.accentText}
              strokeWidth={2.2}
            />
          </Svg>
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {getRunTitle(run)}
          </Text>
          <Text variant="subheading" isTabular>
            {distance}
            <Text variant="caption" color="textSecondary">{` ${units}`}</Text>
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
        {prompt && (
          <Text variant="caption" weight="semibold" color={isSaved ? 'warning' : 'accentText'}>
            {prompt}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  thumbnail: {
    width: RUN_TILE_SIZE,
    height: RUN_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.accentSurface,
  },
  walkThumbnail: { backgroundColor: colors.surfaceRaised },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  text: { flex: 1 },
}));
