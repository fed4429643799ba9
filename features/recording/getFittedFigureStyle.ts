import { DIGIT_SPACING_EMS, TEXT_STYLES } from '@/shared/constants/typography';

// Advance widths of Outfit Bold's tabular digits and its separators, in ems.
const DIGIT_WIDTH_EMS = 0.62;
const SEPARATOR_WIDTH_EMS = 0.3;
const LINE_HEIGHT_RATIO = TEXT_STYLES.hero.lineHeight / TEXT_STYLES.hero.fontSize;

/**
 * Returns the largest font, up to `maxFontSize`, in which the number `text` fits `width`. Unlike
 * `adjustsFontSizeToFit`, this works in an input and can give two figures the same size.
 */
export function getFittedFigureStyle(text: string, width: number, maxFontSize: number) {
  const digitCount = text.replace(/[.,:]/g, '').length;
  const widthEms =
    digitCount * DIGIT_WIDTH_EMS +
    (text.length - digitCount) * SEPARATOR_WIDTH_EMS +
    text.length * DIGIT_SPACING_EMS;
  const fontSize = Math.min(maxFontSize, Math.floor(width / widthEms));
  return {
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    letterSpacing: fontSize * DIGIT_SPACING_EMS,
  };
}
