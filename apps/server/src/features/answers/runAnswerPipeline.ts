import { ANSWER_TIMEOUT_MS, type Answer } from '@legal-rights/contracts/questions';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { ApiError } from '../../http/ApiError.ts';
import type { AnswerRequest } from './answerEngine.ts';
import { composeAnswer } from './composeAnswer.ts';
import { createRefusal, findMissingPassages, gatherEvidence, type Draft, type Evidence } from './evidence.ts';
import { predictOutcome, type OutcomePrediction } from './outcomes/predictOutcome.ts';
import { verifyAnswer } from './verification/verifyAnswer.ts';
import type { Violation } from './verification/violation.ts';

/** After a slower first draft, a second one could turn a valid answer into a timeout. */
const MAX_EXTENDABLE_DURATION_MS = ANSWER_TIMEOUT_MS / 3;

/** An import replaces `index`, so an engine reads it once per request. */
export interface IndexProvider {
  readonly index: LegislationIndex;
}

export interface DraftRequest {
  evidence: Evidence;
  prediction: OutcomePrediction;
  /** Why the previous draft was rejected. Empty in the first attempt. */
  violations: Violation[];
}

/** The step in which the engines differ. */
export interface DraftWriter {
  readonly disclaimer: string;
  writeDraft(request: DraftRequest): Promise<Draft>;
}

/** A request with its draft. `violations` are now those of this draft. */
type Attempt = DraftRequest & { draft: Draft };

async function runAttempt(writer: DraftWriter, request: DraftRequest): Promise<Attempt> {
  const draft = await writer.writeDraft(request);
  return { ...request, draft, violations: verifyAnswer(draft, request.evidence) };
}

/** Writes a second draft when the first fails verification, or asks for a rule that another search finds. */
async function runAttempts(writer: DraftWriter, request: DraftRequest): Promise<Attempt[]> {
  const startTime = performance.now();
  const attempt = await runAttempt(writer, request);
  const { evidence, violations, draft } = attempt;
  const hasTime = performance.now() - startTime < MAX_EXTENDABLE_DURATION_MS;
  const addedPassages =
    draft.missingRule && hasTime ? await findMissingPassages(evidence, draft.missingRule) : [];
  if (violations.length === 0 && addedPassages.length === 0) return [attempt];
  const passages = [...evidence.passages, ...addedPassages];
  return [attempt, await runAttempt(writer, { ...request, violations, evidence: { ...evidence, passages } })];
}

/** Throws `answer_failed` when no draft passes verification. */
export async function runAnswerPipeline(
  index: LegislationIndex,
  request: AnswerRequest,
  writer: DraftWriter,
): Promise<Answer> {
  const evidence = await gatherEvidence(index, request);
  const prediction = predictOutcome(evidence);
  if (prediction.isCertain && prediction.outcome !== 'answered') {
    return composeAnswer(createRefusal(prediction.outcome), evidence, writer.disclaimer);
  }
  const attempts = await runAttempts(writer, { evidence, prediction, violations: [] });
  const verifiedAttempt = attempts.findLast(({ violations }) => violations.length === 0);
  if (verifiedAttempt)
    return composeAnswer(verifiedAttempt.draft, verifiedAttempt.evidence, writer.disclaimer);
  const kinds = new Set(attempts.flatMap(({ violations }) => violations.map(({ kind }) => kind)));
  throw new ApiError(
    'answer_failed',
    `${attempts.length} drafts failed verification: ${[...kinds].join(', ')}`,
  );
}
