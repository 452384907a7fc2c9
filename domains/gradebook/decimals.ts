const DECIMAL_PATTERN = /^(\d{0,3})(?:[.,](\d?))?$/;

export const MAX_GRADE_TENTHS = 100;

/** Parses `7`, `7,5` or `7.5` into tenths. Null for a second decimal or any other text. */
export function parseTenths(text: string): number | null {
  const [, integerDigits = '', decimalDigit = ''] = DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (integerDigits === '' && decimalDigit === '') return null;
  return Number(integerDigits) * 10 + Number(decimalDigit);
}

/** Parses a grade into tenths. Null unless it is from 0 to 10, with at most one decimal. */
export function parseGrade(text: string): number | null {
  const tenths = parseTenths(text);
  return tenths !== null && tenths <= MAX_GRADE_TENTHS ? tenths : null;
}
