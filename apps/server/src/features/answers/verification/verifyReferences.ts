import { findActMentions, type ProvisionReference } from '@legal-rights/legislation/search';
import type { Evidence } from '../evidence.ts';
import { getSourceTexts } from '../passages/passage.ts';
import { createViolations, type Violation } from './violation.ts';

const MASK = '§';
/** Matches the part of an act's name that does not decline: «Податков» or «про відпустки». */
const ACT_NAME =
  /\p{Lu}\p{Ll}{2,20}(?=(?:ий|ого|им|ому) (?:процесуальн\p{L}+ )?кодекс)|(?<=Закон\p{L}{0,2} (?:України )?)(?:[«"“]Про [^»"”]+|про \p{L}{6,})/gu;
const WEB_ADDRESS = /https?:\/\/\S+|\b[a-z][a-z\d-]*(?:\.[a-z\d-]+)*\.[a-z]{2,}\b/gi;

function maskTexts(prose: string, texts: readonly string[]): string {
  return texts
    .toSorted((left, right) => right.length - left.length)
    .reduce((maskedProse, text) => maskedProse.replaceAll(text, MASK), prose);
}

/** A point without an act is an item of a cited article or a clause of the user's document: a plain number. */
function namesProvision({ text, actId }: ProvisionReference, prose: string): boolean {
  return (
    actId !== undefined ||
    /ст/i.test(text) ||
    /^ (?:Правил|Порядку|Положення|Інструкції)/.test(prose.split(text)[1] ?? '')
  );
}

function findUnknownNames(prose: string, { passages, request }: Evidence): string[] {
  const sourceTexts = passages.flatMap((passage) => [passage.provision.actTitle, ...getSourceTexts(passage)]);
  const knownText = [request.documentText, ...sourceTexts]
    .join(' ')
    .toLowerCase()
    .replace(/[\s«"“(/]/g, ' ');
  const mentions = findActMentions(prose);
  const actNames = [...prose.matchAll(ACT_NAME)]
    .filter(({ index }) => !mentions.some(({ start, end }) => start <= index + 1 && index < end))
    .map(([name]) => name.replace(/^[«"“]/, ''));
  return [...actNames, ...(prose.match(WEB_ADDRESS) ?? [])].filter(
    (name) => !knownText.includes(` ${name.toLowerCase().replaceAll('/', ' ')}`),
  );
}

/**
 * Checks each article, act and web address in `prose`. Returns the prose without its references, whose numbers
 * are not figures.
 */
export function verifyReferences(
  prose: string,
  evidence: Evidence,
): { violations: Violation[]; maskedProse: string } {
  const provisions = evidence.passages.map(({ provision }) => provision);
  const unlabelledProse = maskTexts(
    prose,
    provisions.map(({ citationLabel }) => citationLabel),
  );
  const references = evidence.index
    .findReferences(unlabelledProse)
    .filter((reference) => namesProvision(reference, unlabelledProse));
  const unknownReferences = references.filter(
    ({ provisionIds }) => !provisions.some(({ id }) => provisionIds.includes(id)),
  );
  return {
    violations: createViolations('unknown_reference', [
      ...unknownReferences.map(({ text }) => text),
      ...findUnknownNames(unlabelledProse, evidence),
    ]),
    maskedProse: maskTexts(
      unlabelledProse,
      references.map(({ text }) => text),
    ),
  };
}
