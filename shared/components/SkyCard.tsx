import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { LandscapeColors } from '@/shared/constants/landscapeColors';
import { SUN } from '@/shared/constants/landscapeShapes';
import { RADII, SPACING } from '@/shared/constants/layout';

import { Hills } from './Hills';

/** As fractions of the card. They keep to its edges, where no text is. */
const STARS = [
  [0.03, 0.42],
  [0.3, 0.06],
  [0.44, 0.14],
  [0.58, 0.05],
  [0.72, 0.12],
  [0.82, 0.04],
  [0.97, 0.3],
  [0.95, 0.52],
] as const;

interface SkyCardProps {
  colors: LandscapeColors;
  /** A night sky has stars and a trail. Any other has a low sun. */
  isNight: boolean;
  children: ReactNode;
}

/** A card whose sky grows with its content, above hills of a fixed height. */
export function SkyCard({ colors, isNight, children }: SkyCardProps) {
  const gradientId = useId();
  return (
    <View style={[styles.card, { backgroundColor: colors.skyBottom }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.skyTop} />
              <Stop offset="0.75" stopColor={colors.skyBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          {isNight &&
            STARS.map(([x, y]) => (
              <Circle
                key={x}
                cx={`${x * 100}%`}
                cy={`${y * 100}%`}
                r={1}
                fill={colors.sun}
                opacity={0.6}
              />
            ))}
        </Svg>
      </View>
      <View aria-hidden style={styles.ground}>
        <Svg width="100%" height="100%" viewBox="0 96 390 104" preserveAspectRatio="xMidYMax slice">
          {!isNight && (
            <>
              <Circle cx={312} cy={130} r={SUN.haloRadius} fill={colors.sun} opacity={0.2} />
              <Circle cx={312} cy={130} r={SUN.radius} fill={colors.sun} />
            </>
          )}
          <Hills colors={colors} hasTrail={isNight} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: SPACING.xl, borderRadius: RADII.card },
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, aspectRatio: 390 / 104 },
});
