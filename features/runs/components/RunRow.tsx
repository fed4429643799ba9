import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import type { RunListItem, RunSource } from '@/shared/domain/runs/run';
import { THUMBNAIL_SIZE } from '@/shared/domain/runs/thumbnail';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { formatRecordDate } from '@/shared/utils/formatRecordDate';

import { useRunFigures } from '../hooks/useRunFigures';
import { formatRunStartTime, SOURCE_NAMES } from '../runText';
import { RouteLine } from './RouteLine';

const SOURCE_ICONS: Record<RunSource, IconName> = {
  phone: 'smartphone',
  watch: 'watch',
  file: 'download',
  manual: 'edit-3',
};

interface RunRowProps {
  run: RunListItem;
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
  const title = `${distance} ${units}`;
  const dateText = formatRecordDate(run.date, today, formatter, 'short');
  const startText = isTimeShown ? (formatRunStartTime(run, formatter) ?? 'Indoors') : dateText;
  const status = isSaved ? SOURCE_NAMES[run.source] : 'Review';
  return (
    <Touchable
      accessibilityLabel={`${title}, ${startText}, ${duration}, ${pace} /${units}, ${status}`}
      onPress={() => navigation.navigate(isSaved ? 'RunDetail' : 'RunSummary', { runId: run.id })}
      style={styles.row}
    >
      <View aria-hidden style={styles.thumbnail}>
        {run.thumbnailPath === null ? (
          <Icon name="activity" size={24} color="accentText" />
        ) : (
          <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
            <RouteLine d={run.thumbnailPath} stroke={colors.accentText} strokeWidth={2} />
          </Svg>
        )}
      </View>
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {startText} · {duration} · {pace}&nbsp;/{units}
        </Text>
      </View>
      {isSaved ? (
        <Icon name={SOURCE_ICONS[run.source]} size={16} color="textSecondary" />
      ) : (
        <Text variant="label" color="accentText">
          {status}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1 },
}));
