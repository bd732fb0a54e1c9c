import subsistenceMinimum from '../../data/drafts/subsistence-minimum.json' with { type: 'json' };

/** The latest known subsistence minimum for an able-bodied person on 1 January, from the budget law. */
export const SUBSISTENCE_MINIMUM = subsistenceMinimum;

/** Returns the fee in hryvnias for filings in `SUBSISTENCE_MINIMUM.year`. */
export function calculateCourtFee(multiplier: number): number {
  return Math.round(SUBSISTENCE_MINIMUM.amount * multiplier * 100) / 100;
}
