import type { Answer } from '@legal-rights/contracts/questions';
import type { LegislationIndex } from '@legal-rights/legislation/search';
import { ApiError } from '../../http/ApiError.ts';
import type { AnswerRequest } from './answerEngine.ts';
import { composeAnswer } from './composeAnswer.ts';
import { createRefusal, gatherEvidence, type Draft, type Evidence } from './evidence.ts';
import { predictOutcome, type OutcomePrediction } from './outcomes/predictOutcome.ts';
import { verifyAnswer } from './verification/verifyAnswer.ts';
import type { Violation } from './verification/violation.ts';

const MAX_ATTEMPT_COUNT = 2;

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

/** Throws `answer_failed` when the regenerated draft also fails verification. */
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
  let violations: Violation[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const draft = await writer.writeDraft({ evidence, prediction, violations });
    violations = verifyAnswer(draft, evidence);
    if (violations.length === 0) return composeAnswer(draft, evidence, writer.disclaimer);
  }
  const kinds = new Set(violations.map(({ kind }) => kind));
  throw new ApiError(
    'answer_failed',
    `${MAX_ATTEMPT_COUNT} drafts failed verification, the last with ${[...kinds].join(', ')}`,
  );
}
