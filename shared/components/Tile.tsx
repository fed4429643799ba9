import { StyleSheet, View } from 'react-native';

import { getTint, resolveColor } from '@/shared/constants/colors';
import { RADII } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { truncateText } from '@/shared/utils/text';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type TileProps = {
  /** A stored colour: the `light` value of a `PALETTE` entry. */
  color: string;
  size?: number;
} & ({ icon: IconName } | { name: string });

/** A tinted square that shows an icon, or the initial of `name`. */
export function Tile({ color, size = 36, ...content }: TileProps) {
  const { scheme } = useTheme();
  const colorValue = resolveColor(color, scheme);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: getTint(colorValue) }]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} colorValue={colorValue} />
      ) : (
        <Text variant="bodyStrong" allowFontScaling={false} style={{ color: colorValue }}>
          {truncateText(content.name, 1).toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
});
