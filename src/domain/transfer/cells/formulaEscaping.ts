/**
 * Text that a spreadsheet would evaluate, which is exported with a leading apostrophe. Text that
 * already looks escaped matches too, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
