import { createContext, use } from 'react';

import { getTint } from '@/shared/constants/colors';
import { RADII, TARGET_SIZE } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** True within a header on `routeGround`, where every button is translucent white. */
export const RouteGroundContext = createContext(false);

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'primary' | 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const isOnRoute = use(RouteGroundContext);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOnRoute ? styles.onRoute : styles[variant]]}
    >
      <Icon name={icon} color={isOnRoute || variant === 'primary' ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  primary: { backgroundColor: colors.accentFill },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  onRoute: { backgroundColor: getTint(colors.onImage) },
}));
