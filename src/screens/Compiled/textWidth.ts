// Generous averages for Poppins at 12 and 13 points.
const NARROW_CHARACTER_WIDTH = 6.8;
const WIDE_CHARACTER_WIDTH = 10;
const WIDE_CHARACTERS = /[mw]|[^a-z\s,.-]/g;

const estimateLineWidth = (text: string) => {
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  return (
    wideCount * WIDE_CHARACTER_WIDTH +
    (text.length - wideCount) * NARROW_CHARACTER_WIDTH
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
