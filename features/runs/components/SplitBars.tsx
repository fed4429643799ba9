import { useWindowDimensions, View } from 'react-native';

import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { RADII, SPACING } from '@/shared/constants/layout';
import { formatDuration } from '@/shared/domain/formatter';
import { roundSplits, type Split } from '@/shared/domain/runs/splits';
import {
  formatPace,
  MIN_PACE_DISTANCE_METERS,
  toUnitDistance,
  UNIT_NAMES,
} from '@/shared/domain/runs/units';
import type { Units } from '@/shared/domain/settings';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const LABEL_WIDTH = 34;
const PACE_WIDTH = 48;
const MIN_BAR_FRACTION = 0.04;
// Paces within a run differ by a few percent, which a linear scale would hardly show.
const BAR_EXPONENT = 3;

function getSpeed({ meters, seconds }: Split): number {
  return meters / Math.max(1, seconds);
}

function hasPace(split: Split): boolean {
  return split.meters >= MIN_PACE_DISTANCE_METERS;
}

/** A longer bar is a faster split. */
export function SplitBars({ splits, units }: { splits: readonly Split[]; units: Units }) {
  const styles = useStyles();
  const { formatter } = useLocalContext();
  const fontScale = Math.min(2, useWindowDimensions().fontScale);
  const roundedSplits = roundSplits(splits);
  const completeSplits = roundedSplits.filter((split) => !split.isPartial);
  const partialSplit = roundedSplits.find((split) => split.isPartial);
  const maxSpeed = Math.max(
    ...(completeSplits.length > 0 ? completeSplits : roundedSplits).map(getSpeed),
  );
  const fastestSplit = completeSplits.find((split) => getSpeed(split) === maxSpeed);
  const formatDistance = ({ meters }: Split) =>
    formatter.formatNumber(toUnitDistance(meters, units), 2);
  const formatRemainder = (split: Split) =>
    hasPace(split) ? `${formatDistance(split)} ${units}` : `${Math.ceil(split.meters)} m`;

  function renderSplit(split: Split, index: number) {
    const isFastest = split === fastestSplit && completeSplits.length > 1;
    const pace = formatPace(split.seconds, split.meters, units);
    const fraction = Math.min(1, getSpeed(split) / maxSpeed) ** BAR_EXPONENT;
    const name = split.isPartial
      ? `Last ${formatDistance(split)} ${units}`
      : `${UNIT_NAMES[units].singular} ${index + 1}`;
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={`${name}, ${pace} /${units}${isFastest ? ', fastest' : ''}`}
        style={styles.row}
      >
        <Text
          variant="detail"
          color="textSecondary"
          isTabular
          style={{ minWidth: LABEL_WIDTH * fontScale }}
        >
          {split.isPartial ? formatDistance(split) : index + 1}
        </Text>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              isFastest && styles.fastestBar,
              { width: `${100 * Math.max(MIN_BAR_FRACTION, fraction)}%` },
            ]}
          />
        </View>
        <Text
          variant="label"
          color={isFastest ? 'accentText' : 'text'}
          isTabular
          style={[styles.pace, { minWidth: PACE_WIDTH * fontScale }]}
        >
          {pace}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader title="Splits">
        <Text variant="caption" color="textSecondary">
          Pace per {UNIT_NAMES[units].singular}
        </Text>
      </SectionHeader>
      {roundedSplits.filter(hasPace).map(renderSplit)}
      {partialSplit && completeSplits.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {`The last ${formatRemainder(partialSplit)} took ${formatDuration(partialSplit.seconds)}.`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1 },
  bar: { height: 14, borderRadius: RADII.chip / 2, backgroundColor: colors.accentMuted },
  fastestBar: { backgroundColor: colors.accentText },
  pace: { textAlign: 'right' },
}));
