import { COLORS } from '../colors';
import { LANDSCAPE_COLORS } from '../landscapeColors';
import { getContrastRatio } from './contrast';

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
