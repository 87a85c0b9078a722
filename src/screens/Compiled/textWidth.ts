// Generous averages for Poppins at 12 and 13 points.
const CHARACTER_WIDTHS = {narrow: 4.5, regular: 8.4, wide: 13};
const NARROW_CHARACTERS = /[fijlrtI ,.]/g;
const WIDE_CHARACTERS = /[mwMW]|[^ -~]/g;

const estimateLineWidth = (text: string) => {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  return (
    narrowCount * CHARACTER_WIDTHS.narrow +
    wideCount * CHARACTER_WIDTHS.wide +
    (text.length - narrowCount - wideCount) * CHARACTER_WIDTHS.regular
  );
};

/**
 * Estimates the width at which `text` wraps to at most `lineCount` lines, at
 * font scale 1. Columns outside the viewport are not mounted, so they cannot be
 * measured.
 */
export const estimateTextWidth = (text: string, lineCount = 1) => {
  // Each line break leaves less than one word's width unused.
  const wordWidth = Math.max(...text.split(' ').map(estimateLineWidth));
  return Math.ceil(
    (estimateLineWidth(text) + (lineCount - 1) * wordWidth) / lineCount,
  );
};
