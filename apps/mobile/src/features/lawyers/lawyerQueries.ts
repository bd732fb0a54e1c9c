import { getCityKey } from '@legal-rights/contracts/cities';
import type { Lawyer, LawyerFilter, LawyerPage } from '@legal-rights/contracts/lawyers';

/** The server's order. */
export function compareLawyers(first: Lawyer, second: Lawyer): number {
  return (
    second.yearsPractice - first.yearsPractice || Number(second.id > first.id) - Number(second.id < first.id)
  );
}

/** The server's filter. */
export function matchesFilter(lawyer: Lawyer, { category, city, online, language }: LawyerFilter): boolean {
  return (
    (!category || lawyer.categories.includes(category)) &&
    (!language || lawyer.languages.includes(language)) &&
    (!online || lawyer.onlineConsult) &&
    (!city || getCityKey(lawyer.city) === getCityKey(city))
  );
}

/** Whether `lawyer` sorts into a page that follows `page`. */
export function isAfterPage(lawyer: Lawyer, { lawyers, nextCursor }: LawyerPage): boolean {
  const lastLawyer = lawyers.at(-1);
  return nextCursor !== null && lastLawyer !== undefined && compareLawyers(lawyer, lastLawyer) > 0;
}
