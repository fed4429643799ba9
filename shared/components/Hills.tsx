import { Path } from 'react-native-svg';

import type { LandscapeColors } from '@/shared/constants/landscapeColors';
import { HILL_PATHS, TRAIL_PATH } from '@/shared/constants/landscapeShapes';

/** The ground of the landscape, for use inside an `Svg`. */
export function Hills({ colors, hasTrail }: { colors: LandscapeColors; hasTrail: boolean }) {
  return (
    <>
      {HILL_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={colors.hills[index]} />
      ))}
      {hasTrail && (
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={colors.trail}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="2 6"
        />
      )}
    </>
  );
}
