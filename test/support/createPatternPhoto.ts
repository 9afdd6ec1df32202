import sharp from "sharp";

const PATTERN_ELEMENTS = {
  stripes: `<path d="M0 50h100" stroke-width="100" stroke-dasharray="11"/>`,
  wideStripes: `<path d="M0 50h100" stroke-width="100" stroke-dasharray="14"/>`,
  disc: `<circle cx="50" cy="50" r="32"/>`,
};

export type Pattern = keyof typeof PATTERN_ELEMENTS;

/** Draws `pattern` as a JPEG, in the first colour on the second. */
export function createPatternPhoto(pattern: Pattern, [foreground, background]: [string, string]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="400" height="400">
    <rect width="100" height="100" fill="${background}"/>
    <g fill="${foreground}" stroke="${foreground}">${PATTERN_ELEMENTS[pattern]}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
