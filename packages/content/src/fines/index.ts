/** Value of one tax-free minimum in a fine. A threshold that qualifies an offence uses another unit. */
export const FINE_UNIT_HRYVNIAS = 17;

const FINE_PLACEHOLDER = /\{\{(\d+(?:[.,]\d+)?)(?:-(\d+))?\}\}/g;

/** Formats a sum as `17 000` or `8,50`, without the currency. */
export function formatAmount(amount: number): string {
  return (Number.isInteger(amount) ? String(amount) : amount.toFixed(2))
    .replace(/\B(?=(\d{3})+\b)/g, ' ')
    .replace('.', ',');
}

/** Converts one bound or two bounds in tax-free minimums: `[1000, 1500]` gives `17 000–25 500 грн`. */
export function formatFine(unitCounts: readonly number[]): string {
  return `${unitCounts.map((unitCount) => formatAmount(unitCount * FINE_UNIT_HRYVNIAS)).join('–')} грн`;
}

/** Content states a fine as the law does, `{{1000-1500}}` tax-free minimums, and code converts it. */
export function renderFines(text: string): string {
  return text.replace(FINE_PLACEHOLDER, (_placeholder, lowerBound: string, upperBound?: string) =>
    formatFine([Number(lowerBound.replace(',', '.')), ...(upperBound ? [Number(upperBound)] : [])]),
  );
}
