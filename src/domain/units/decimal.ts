const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses an unsigned number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function roundDecimal(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}

/** Rounds to at most `maxFractionDigits` and omits trailing zeros. */
export function formatDecimal(value: number, maxFractionDigits: number, separator = '.'): string {
  return String(roundDecimal(value, maxFractionDigits)).replace('.', separator);
}

/** Rounds to exactly `fractionDigits`. */
export function formatFixedDecimal(value: number, fractionDigits: number, separator = '.'): string {
  return roundDecimal(value, fractionDigits).toFixed(fractionDigits).replace('.', separator);
}
