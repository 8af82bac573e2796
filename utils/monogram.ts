/** "Icon Kit" gives "IK" and "Inkwell" gives "In". A name without letters gives its first symbol. */
export function getMonogram(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  const [firstWord, secondWord] = words.map((word) => Array.from(word));
  if (!firstWord) return Array.from(name.trim())[0] ?? '';
  const [initial = '', secondLetter = ''] = firstWord;
  return initial.toUpperCase() + (secondWord?.[0]?.toUpperCase() ?? secondLetter);
}
