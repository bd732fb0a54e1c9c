import type { Evidence } from '../evidence.ts';
import { getSourceTexts } from '../passages/passage.ts';
import { createViolations, type Violation } from './violation.ts';

const MASK = '§';
const LAW_TITLE = /(?<=Закон\p{L}* (?:України )?[«"“])Про [^»"”]+/gu;
const WEB_ADDRESS = /https?:\/\/\S+|\b[a-z][a-z\d-]*(?:\.[a-z\d-]+)*\.[a-z]{2,}\b/gi;

/**
 * Checks each article, law title and web address in `prose`. Returns the prose without its references, whose
 * numbers are not figures.
 */
export function verifyReferences(
  prose: string,
  evidence: Evidence,
): { violations: Violation[]; maskedProse: string } {
  const { index, passages, request } = evidence;
  const labels = passages
    .map(({ provision }) => provision.citationLabel)
    .sort((left, right) => right.length - left.length);
  const unlabelledProse = labels.reduce((text, label) => text.replaceAll(label, MASK), prose);
  // A point without an act is an item of a cited article or a clause of the user's document: a plain number.
  const references = index
    .findReferences(unlabelledProse)
    .filter(({ text, actId }) => actId !== undefined || /ст/i.test(text));
  const knownText = [
    request.documentText,
    ...passages.flatMap((passage) => [passage.provision.actTitle, ...getSourceTexts(passage)]),
  ].join('\n');
  const names = [...(prose.match(LAW_TITLE) ?? []), ...(prose.match(WEB_ADDRESS) ?? [])];
  return {
    violations: createViolations('unknown_reference', [
      ...references
        .filter(({ provisionIds }) => !passages.some(({ provision }) => provisionIds.includes(provision.id)))
        .map(({ text }) => text),
      ...names.filter((name) => !knownText.includes(name)),
    ]),
    maskedProse: references
      .toSorted((left, right) => right.text.length - left.text.length)
      .reduce((text, reference) => text.replaceAll(reference.text, MASK), unlabelledProse),
  };
}
