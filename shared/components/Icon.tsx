import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';

import type { ColorName } from '@/shared/constants/colors';
import { useTheme } from '@/shared/hooks/useTheme';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A resolved colour value that overrides `color`. */
  colorValue?: string;
}

/** Decorative: the enclosing control provides the accessible label. */
export function Icon({ name, size = 20, color = 'text', colorValue }: IconProps) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colorValue ?? colors[color]} aria-hidden />;
}
