import { StyleSheet, View } from 'react-native';

import { getTint, resolveColor } from '@/shared/constants/colors';
import { RADII } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { truncateText } from '@/shared/utils/text';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type GlyphContent = { icon: IconName; name?: string } | { icon?: IconName | null; name: string };

/** An icon, or without one the initial of `name`. */
export function RecordGlyph({
  icon,
  name = '',
  size,
  colorValue,
}: GlyphContent & { size: number; colorValue: string }) {
  return icon ? (
    <Icon name={icon} size={size} colorValue={colorValue} />
  ) : (
    <Text
      variant="bodyStrong"
      allowFontScaling={false}
      style={{ color: colorValue, fontSize: size * 0.9, lineHeight: size * 1.25 }}
    >
      {truncateText(name, 1).toUpperCase()}
    </Text>
  );
}

type TileProps = GlyphContent & {
  /** A stored colour: the `light` value of a `PALETTE` entry. */
  color: string;
  size?: number;
};

/** A tinted square that shows a `RecordGlyph`. */
export function Tile({ color, size = 36, ...content }: TileProps) {
  const { scheme } = useTheme();
  const colorValue = resolveColor(color, scheme);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: getTint(colorValue) }]}
    >
      <RecordGlyph {...content} size={size / 2} colorValue={colorValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
});
