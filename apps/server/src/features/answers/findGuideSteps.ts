import { findMatchingGuides, type GuideItem } from '@legal-rights/content/guides';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { createPassage, getProvisionIds, type Passage } from './passages/passage.ts';
import { selectParagraphs } from './passages/selectParagraphs.ts';
import { LEADING_CITATION_COUNT } from './selectGuides.ts';

const MAX_STEP_COUNT = 4;
const MAX_SOURCE_LENGTH = 500;
const ACTION_QUESTION =
  /(?<!\p{L})(?:(?:[щш]о|что) (?:\p{L}+ ){0,2}(?:робит[иь]|д[еє]лать)|(?:як|как) (?:\p{L}+ )?(?:бути|быть|діяти|действовать|оскаржити|обжаловать)|з чого почати|с чего начать|мої дії|мои действия)(?!\p{L})/iu;

export interface GuideStep {
  text: string;
  /** The law that the step rests on. Empty for practical advice. */
  passages: Passage[];
}

async function resolveStep(
  index: LegislationIndex,
  { text, provisionIds = [] }: GuideItem,
): Promise<GuideStep> {
  const passages = provisionIds
    .flatMap((provisionId) => index.getProvision(provisionId) ?? [])
    .map(async (provision) => {
      const passage = createPassage(provision);
      const paragraphIndexes = await selectParagraphs({ ...passage, summary: text }, text, MAX_SOURCE_LENGTH);
      return { ...passage, paragraphIndexes };
    });
  return { text, passages: await Promise.all(passages) };
}

/**
 * For a question that asks what to do, returns the first steps of the guide that matches both its words and the
 * leading `passages`. The list ends before a step whose law has changed.
 */
export async function findGuideSteps(
  index: LegislationIndex,
  question: string,
  passages: readonly Passage[],
): Promise<GuideStep[]> {
  const [guide] = ACTION_QUESTION.test(question) ? findMatchingGuides(question) : [];
  const leadingIds = getProvisionIds(passages).slice(0, LEADING_CITATION_COUNT);
  // An urgent guide opens with its immediate steps, which `selectGuides` adds.
  if (!guide || guide.isUrgent || !leadingIds.some((id) => guide.provisionIds.includes(id))) return [];
  const steps: GuideStep[] = [];
  for (const item of guide.steps.slice(0, MAX_STEP_COUNT)) {
    if (item.provisionIds?.some((id) => index.getProvision(id)?.hash !== guide.sources[id]?.hash)) break;
    steps.push(await resolveStep(index, item));
  }
  return steps;
}
