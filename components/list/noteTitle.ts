/** The first line, up to 120 code points. A screen reader would otherwise read a whole note. */
const TITLE_PATTERN = /^.{1,120}/u;

/** Returns the part of `note` that is a row's title, or the empty string for an empty note. */
export function getNoteTitle(note: string): string {
  return TITLE_PATTERN.exec(note)?.[0] ?? '';
}
