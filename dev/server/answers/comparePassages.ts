import { GUIDES } from '@legal-rights/content/guides';
import { extractClaimedFigures, findUnsupportedFigures } from '@legal-rights/legislation/figures';
import { measureOverlap } from '../../../apps/server/src/features/answers/passages/measureOverlap.ts';
import {
  isLinkedTo,
  isSanction,
  type Passage,
} from '../../../apps/server/src/features/answers/passages/passage.ts';

// Beyond its gap, a passage is rarely the expected one in evaluation/data/tuning-questions.jsonl.
const MAX_SCORE_GAPS = { linked: 5, sameSubject: 3.7, unrelated: 2, unaskedOffence: 0 };
const MIN_RESTATEMENT_OVERLAPS = { withFigures: 0.5, withoutFigures: 0.75 };

/** Every fine resembles every other one, so a second offence must share another word with the question. */
function isUnaskedOffence(passage: Passage, lead: Passage, question: string): boolean {
  return (
    isSanction(passage) &&
    isSanction(lead) &&
    passage.provision.id !== lead.provision.id &&
    /штраф/i.test(question) &&
    measureOverlap(question.replace(/штраф/gi, ''), passage.summary ?? '') === 0
  );
}

/** A code or a category alone spans many subjects, so two signs must agree. */
function isSameSubject(passage: Passage, lead: Passage): boolean {
  const signs = [
    passage.provision.actId === lead.provision.actId,
    !lead.rule || passage.rule?.category === lead.rule.category,
    GUIDES.some(({ sources }) => passage.provision.id in sources && lead.provision.id in sources),
  ];
  return signs.filter(Boolean).length >= 2;
}

/** Returns how far `passage` may score below the best match and still be shown beside `lead`. */
export function getMaxScoreGap(
  passage: Passage,
  lead: Passage,
  question: string,
  isFirstRule: boolean,
): number {
  if (isFirstRule && (isLinkedTo(passage, lead) || isLinkedTo(lead, passage))) return MAX_SCORE_GAPS.linked;
  if (isUnaskedOffence(passage, lead, question)) return MAX_SCORE_GAPS.unaskedOffence;
  return isFirstRule && isSameSubject(passage, lead) ? MAX_SCORE_GAPS.sameSubject : MAX_SCORE_GAPS.unrelated;
}

/** Tests whether `passage` adds no figure and few words to `other`, as when two acts state one rule. */
export function isRestatement({ summary = '', rule }: Passage, other: Passage): boolean {
  const otherSummary = other.summary ?? '';
  const hasFigures = extractClaimedFigures(summary).some(({ unit }) => unit);
  return (
    (!rule?.period || rule.period === other.rule?.period) &&
    measureOverlap(summary, otherSummary) >=
      MIN_RESTATEMENT_OVERLAPS[hasFigures ? 'withFigures' : 'withoutFigures'] &&
    findUnsupportedFigures(summary, [otherSummary]).length === 0
  );
}
