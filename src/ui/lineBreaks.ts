const NO_BREAK_SPACE = '\u00a0';
/** About what fits on one line of a row at 320 pt and 200% text. */
const MAX_UNBROKEN_LENGTH = 16;

export function preventBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Makes "1.3 km · 13 s from NW" wrap after a dot or comma, and not inside a short phrase. */
export function preventBreaksInPhrases(text: string): string {
  return text
    .replaceAll(' ·', `${NO_BREAK_SPACE}·`)
    .replace(/[^\s·,][^·,\n]*/g, (phrase) =>
      phrase.length <= MAX_UNBROKEN_LENGTH ? preventBreaks(phrase) : phrase,
    );
}
