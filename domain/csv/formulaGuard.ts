/**
 * Text that the export prefixes with an apostrophe, so that a spreadsheet does not evaluate it.
 * Text that already looks guarded matches too, which makes `removeFormulaGuard` an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
