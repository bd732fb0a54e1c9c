import { OUTCOMES } from '@legal-rights/contracts/messages';
import { array, object, string } from 'yup';
import { formatSteps, joinBlocks } from '../answerText.ts';
import { createRefusal, MAX_CITATION_COUNT, type Draft, type Evidence } from '../evidence.ts';
import { getProvisionIds } from '../passages/passage.ts';

const MAX_STEP_COUNT = 5;
const SENTENCE_END = /[.!?][»")]?$/;

/** `verifyAnswer` rejects a draft without text, which causes the regeneration. */
export const MALFORMED_DRAFT: Draft = { outcome: 'answered', text: '', provisionIds: [] };

const outputSchema = object({
  outcome: string().oneOf(OUTCOMES).required(),
  citations: array(string().required()).required().max(MAX_CITATION_COUNT),
  answer: string().defined(),
  steps: array(string().defined()).required().max(MAX_STEP_COUNT),
  missingRule: string(),
}).required();

/** The citations precede the answer, so that the model chooses its sources before it writes. */
export function createOutputSchema({ passages }: Evidence): Record<string, unknown> {
  const provisionIds = getProvisionIds(passages);
  return {
    type: 'object',
    properties: {
      outcome: { type: 'string', enum: OUTCOMES },
      citations: {
        type: 'array',
        items: { type: 'string', ...(provisionIds.length > 0 && { enum: provisionIds }) },
        maxItems: Math.min(provisionIds.length, MAX_CITATION_COUNT),
      },
      answer: { type: 'string' },
      steps: { type: 'array', items: { type: 'string' }, maxItems: MAX_STEP_COUNT },
      missingRule: { type: 'string' },
    },
    required: Object.keys(outputSchema.fields),
    additionalProperties: false,
  };
}

/** Leaves one line of plain text, which cannot imitate a heading, a list or a quotation of the law. */
export function removeMarkup(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[*#]/g, '')
    .replace(/^(?:[ >•-]|\d[.)] )+/, '')
    .trim()
    .toWellFormed();
}

export function parseModelOutput(output: unknown): Draft {
  if (!outputSchema.isValidSync(output, { strict: true })) return MALFORMED_DRAFT;
  if (output.outcome === 'off_topic') return createRefusal(output.outcome);
  const missingRule = output.missingRule?.trim();
  if (output.outcome === 'not_covered') return { ...createRefusal(output.outcome), missingRule };
  const answer = removeMarkup(output.answer);
  if (!SENTENCE_END.test(answer)) return MALFORMED_DRAFT;
  const steps = output.steps.map(removeMarkup).filter((step) => step !== '');
  return {
    outcome: 'answered',
    text: joinBlocks([answer, formatSteps('Що робити', steps)]),
    provisionIds: [...new Set(output.citations)],
    missingRule,
  };
}
