import type { ProvisionReference } from '@legal-rights/legislation/search';
import type { Evidence } from '../evidence.ts';
import { getSourceTexts } from '../passages/passage.ts';
import { createViolations, type Violation } from './violation.ts';

const MASK = '§';
const ACT_NAME =
  /^,? (?:(?:(?!цього)\p{L}+ ){0,3}(?:[Кк]одексу|Закону|[Пп]останови (?:КМУ|Каб|№)|[Нн]аказу (?:М|№))|(?:\p{Lu}{1,2}КУ?|ЗУ)(?!\p{L}))/u;
const LAW_TITLE = /(?<=Закон\p{L}* (?:України )?[«"“])Про [^»"”]+/gu;
const WEB_ADDRESS = /https?:\/\/\S+|\b[a-z][a-z\d-]*(?:\.[a-z\d-]+)*\.[a-z]{2,}\b/gi;

function isRetrieved(
  { text, actId, provisionIds }: ProvisionReference,
  prose: string,
  { passages }: Evidence,
): boolean {
  // «Стаття 130 Податкового кодексу» is not article 130 of a retrieved act.
  const namesUnknownAct =
    !actId &&
    prose
      .split(text)
      .slice(1)
      .some((followingText) => ACT_NAME.test(followingText));
  return !namesUnknownAct && passages.some(({ provision }) => provisionIds.includes(provision.id));
}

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
        .filter((reference) => !isRetrieved(reference, unlabelledProse, evidence))
        .map(({ text }) => text),
      ...names.filter((name) => !knownText.includes(name)),
    ]),
    maskedProse: references
      .toSorted((left, right) => right.text.length - left.text.length)
      .reduce((text, reference) => text.replaceAll(reference.text, MASK), unlabelledProse),
  };
}
