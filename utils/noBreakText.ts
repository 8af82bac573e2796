export const NO_BREAK_SPACE = '\u00A0';

/** Replaces the spaces in `text`, so that a line does not break between its words. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
