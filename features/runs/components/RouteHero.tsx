import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';

import { useSettings } from '@/features/core';
import { Text } from '@/shared/components/Text';
import { ROUTE_PACE_COLORS } from '@/shared/constants/colors';
import { RADII, SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { ProfilePoint } from '@/shared/domain/runs/profile';
import type { RouteShape } from '@/shared/domain/runs/routeShape';
import type { RunTotals } from '@/shared/domain/runs/run';
import { formatPace, METERS_PER_UNIT } from '@/shared/domain/runs/units';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';

import { getColorRange } from '../paceColors';
import { RouteMap } from './RouteMap';

const MAP_HEIGHT_FRACTION = 0.22;

interface RouteHeroProps {
  route: RouteShape;
  run: RunTotals;
  profile: readonly ProfilePoint[];
  selectedMeters: number | undefined;
}

function PaceLegend({ profile }: Pick<RouteHeroProps, 'profile'>) {
  const styles = useStyles();
  const { units } = useSettings();
  const { slowest, fastest } = getColorRange(profile);
  const [slowText, fastText] = [slowest, fastest].map((seconds) =>
    formatPace(seconds, METERS_PER_UNIT.km, units),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`The route is green at ${slowText} /${units} and yellow at ${fastText} /${units}`}
      style={styles.legend}
    >
      <Text variant="small" color="onImage">
        {slowText}
      </Text>
      <LinearGradient
        colors={ROUTE_PACE_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.ramp}
      />
      <Text variant="small" color="onImage">
        {`${fastText} /${units}`}
      </Text>
    </View>
  );
}

/** The route on deep green. It is the first child of a `ScrollContent`, and fills its gutter. */
export function RouteHero({ route, run, profile, selectedMeters }: RouteHeroProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  return (
    <View style={styles.hero}>
      {/* Continues the header's colour while iOS pulls the content down. */}
      <View style={[styles.overscroll, { height: windowHeight }]} />
      <LinearGradient colors={[colors.routeGround, colors.routeGroundEnd]} style={styles.ground}>
        <RouteMap
          route={route}
          run={run}
          height={Math.round(MAP_HEIGHT_FRACTION * windowHeight)}
          profile={profile}
          selectedMeters={selectedMeters}
        />
        <PaceLegend profile={profile} />
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    marginTop: -SPACING.sm,
    marginHorizontal: -SCREEN_GUTTER,
    backgroundColor: colors.routeGround,
  },
  overscroll: {
    position: 'absolute',
    right: 0,
    bottom: '100%',
    left: 0,
    backgroundColor: colors.routeGround,
  },
  ground: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  legend: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACING.sm },
  ramp: { width: 56, height: 5, borderRadius: RADII.pill },
}));
