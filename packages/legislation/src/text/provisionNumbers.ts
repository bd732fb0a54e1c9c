function splitNumber(provisionNumber: string): number[] {
  return provisionNumber.split('.').flatMap((level) => {
    const [base = 0, superscript = 0, secondSuperscript = 0] = level.split('-').map(Number);
    return [base, superscript, secondSuperscript];
  });
}

/** Orders article and point numbers: `2` < `2.1` < `2.1-1` < `2.2` < `2-1` < `3`. */
export function compareProvisionNumbers(left: string, right: string): number {
  const leftParts = splitNumber(left);
  const rightParts = splitNumber(right);
  for (let index = 0; index < Math.max(leftParts.length, rightParts.length); index++) {
    const difference = (leftParts[index] ?? 0) - (rightParts[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

const ROMAN_DIGIT_VALUES: Record<string, number> = { I: 1, І: 1, V: 5, X: 10, Х: 10 };

/** Accepts the Cyrillic І and Х that official texts mix into Roman numerals. */
export function parseRomanNumeral(numeral: string): number {
  const values = Array.from(numeral, (digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}
