import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getMotifColors } from '@/shared/constants/landscapeColors';
import { RADII } from '@/shared/constants/layout';
import { getMotifShapes, MOTIF_SIZE, MOTIFS, type Motif } from '@/shared/constants/motifs';
import { useTheme } from '@/shared/hooks/useTheme';

/** A round picture for an empty, error or progress state. */
export function Illustration({ motif, size }: { motif: Motif; size: number }) {
  const skyId = useId();
  const colors = getMotifColors(useTheme().scheme, MOTIFS[motif].timeOfDay);
  return (
    <View aria-hidden collapsable={false} style={{ overflow: 'hidden', borderRadius: RADII.pill }}>
      <Svg width={size} height={size} viewBox={`0 0 ${MOTIF_SIZE} ${MOTIF_SIZE}`}>
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="0.65" stopColor={colors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={MOTIF_SIZE} height={MOTIF_SIZE} fill={`url(#${skyId})`} />
        {getMotifShapes(motif).map(({ path, color, opacity, strokeWidth, isDotted }) => (
          <Path
            key={path}
            d={path}
            opacity={opacity}
            fill={strokeWidth ? 'none' : colors[color]}
            stroke={strokeWidth ? colors[color] : 'none'}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDotted ? '2 6' : undefined}
          />
        ))}
      </Svg>
    </View>
  );
}
