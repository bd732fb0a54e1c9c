import type { Provision } from '../provisions/index.ts';
import { compareProvisionNumbers } from '../text/index.ts';

/** The numbers in «пунктами 3, 4 і 5 цих Правил». */
const OWN_POINT_NUMBERS =
  /(?<=пункт\p{L}{0,3} )[\d-]+(?:(?:,| і| та) [\d-]+)*(?= (?:цих|цього|цієї) \p{Lu})/gu;

function isMainPoint({ article }: Provision): boolean {
  return /^[\d-]+$/.test(article);
}

/**
 * Some sources print a reference to point 2-14 as «пунктом 214». Restores the hyphen where the printed number
 * exceeds the last point, or breaks the ascending order of a list. `hash` ignores hyphens, so it stays valid.
 */
export function restorePointReferences(provisions: readonly Provision[]): Provision[] {
  const pointNumbers = provisions.filter(isMainPoint).map(({ article }) => article);
  const candidatesByDigits = Map.groupBy(
    pointNumbers.filter((pointNumber) => pointNumber.includes('-')),
    (pointNumber) => pointNumber.replaceAll('-', ''),
  );

  function restoreList(list: string): string {
    let upperBound = pointNumbers.at(-1) ?? '0';
    return list.split(/([\d-]+)/).reduceRight((suffix, token) => {
      if (!/\d/.test(token)) return token + suffix;
      const [candidate = token, ...alternatives] = candidatesByDigits.get(token) ?? [];
      const isFlattened = alternatives.length === 0 && compareProvisionNumbers(token, upperBound) > 0;
      if (isFlattened) upperBound = candidate;
      return (isFlattened ? candidate : token) + suffix;
    }, '');
  }

  return provisions.map((provision) =>
    isMainPoint(provision)
      ? {
          ...provision,
          paragraphs: provision.paragraphs.map((paragraph) => ({
            ...paragraph,
            text: paragraph.text.replace(OWN_POINT_NUMBERS, restoreList),
          })),
        }
      : provision,
  );
}
