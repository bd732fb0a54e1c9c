import type { ProvisionId } from '@legal-rights/content/sources';
import type { Outcome } from '@legal-rights/contracts/messages';
import type { LegislationIndex, ProvisionReference, SearchResponse } from '@legal-rights/legislation/search';
import type { AnswerRequest } from './answerEngine.ts';
import { findGuideSteps, type GuideStep } from './findGuideSteps.ts';
import { getPassageKey, type Passage } from './passages/passage.ts';
import { selectPassages } from './passages/selectPassages.ts';
import { searchLegislation } from './searchLegislation.ts';

export const MAX_CITATION_COUNT = 4;
const MAX_ADDED_PASSAGE_COUNT = 5;

/** Everything that an answer may rest on. */
export interface Evidence extends SearchResponse {
  index: LegislationIndex;
  request: AnswerRequest;
  question: string;
  previousQuestions: string[];
  /** Most relevant first, then those of `guideSteps`. */
  passages: Passage[];
  guideSteps: GuideStep[];
  /** References of the question to provisions that are excluded or never existed. */
  falseReferences: ProvisionReference[];
}

/** An engine's own part of an answer, before verification. Code writes the text of a refusal. */
export interface Draft {
  outcome: Outcome;
  text: string;
  provisionIds: ProvisionId[];
  /** Describes, in legal terms, a rule that the answer needs and the passages lack. */
  missingRule?: string;
}

export function createRefusal(outcome: Exclude<Outcome, 'answered'>): Draft {
  return { outcome, text: '', provisionIds: [] };
}

export function getCitedPassages({ provisionIds }: Draft, { passages }: Evidence): Passage[] {
  return provisionIds.flatMap((provisionId) =>
    passages.filter(({ provision }) => provision.id === provisionId),
  );
}

export async function gatherEvidence(index: LegislationIndex, request: AnswerRequest): Promise<Evidence> {
  const previousQuestions = request.messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  const question = previousQuestions.pop() ?? '';
  const references = index.findReferences(question);
  // The opening of an analysis says what the document is, which «Чи мушу я туди йти?» leaves out.
  const documentTopic = request.documentAnalysisText?.split('\n\n', 1) ?? [];
  const query = {
    question,
    previousQuestions: [...documentTopic, ...previousQuestions],
    category: request.category,
  };
  const response = await searchLegislation(index, query, references);
  const passages = await selectPassages(index, response.results, question);
  const guideSteps = await findGuideSteps(index, question, passages);
  return {
    ...response,
    index,
    request,
    question,
    previousQuestions,
    passages: [...passages, ...guideSteps.flatMap((step) => step.passages)],
    guideSteps,
    falseReferences: references.filter(({ status }) => status === 'excluded' || status === 'nonexistent'),
  };
}

/** Returns the passages that match `missingRule` and are not yet in `evidence`. */
export async function findMissingPassages(
  { index, passages }: Evidence,
  missingRule: string,
): Promise<Passage[]> {
  const { results } = await index.searchProvisions({ question: missingRule });
  const knownKeys = new Set(passages.map(getPassageKey));
  const matches = await selectPassages(index, results, missingRule);
  return matches
    .filter((passage) => !knownKeys.has(getPassageKey(passage)))
    .slice(0, MAX_ADDED_PASSAGE_COUNT);
}
