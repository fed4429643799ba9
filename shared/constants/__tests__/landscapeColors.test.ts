import { COLORS } from '../colors';
import { LANDSCAPE_COLORS } from '../landscapeColors';

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// axe cannot measure text over an SVG.
describe.each(['light', 'dark'])('the %s landscape', (scheme) => {
  it.each(['morning', 'day', 'evening', 'night'])(
    'has a contrast of 4.5 with text over its %s sky and hills',
    (timeOfDay) => {
      const { skyTop, skyBottom, hills } = LANDSCAPE_COLORS[scheme][timeOfDay];

      const ratios = [skyTop, skyBottom, ...hills].map((color) =>
        getContrastRatio(color, COLORS[scheme].text),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
