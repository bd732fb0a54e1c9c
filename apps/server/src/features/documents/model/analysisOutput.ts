import { array, object, string, type InferType } from 'yup';
import { MalformedOutputError } from '../../../adapters/chatModel/chatModel.ts';
import type { Evidence } from '../../answers/evidence.ts';
import { listRequiredDetails } from '../analysis/applyChecklist.ts';
import { listRisks } from '../analysis/findRiskyClauses.ts';
import type { AnalysisRequest } from '../documentAnalyzer.ts';

const MAX_ITEM_COUNT = 10;
const MAX_CITATION_COUNT = 2;
const STRING = { type: 'string' };

const textSchema = string().defined();

const outputSchema = object({
  summary: textSchema,
  obligations: array(textSchema).required(),
  deadlines: array(object({ date: textSchema, description: textSchema }).required()).required(),
  riskyClauses: array(
    object({
      quote: textSchema,
      riskId: textSchema,
      citations: array(textSchema).required(),
      title: textSchema,
      explanation: textSchema,
    }).required(),
  ).required(),
  missingDetails: array(textSchema).required(),
}).required();

export type AnalysisOutput = InferType<typeof outputSchema>;

type JsonSchema = Record<string, unknown>;

export function describeObject(properties: Record<string, JsonSchema>): JsonSchema {
  return { type: 'object', properties, required: Object.keys(properties), additionalProperties: false };
}

function describeList(items: JsonSchema, maxItems = MAX_ITEM_COUNT): JsonSchema {
  return { type: 'array', items, maxItems };
}

/** An empty `enum` is not valid JSON Schema. */
function describeSelection(values: string[], maxItems: number): JsonSchema {
  return values.length > 0
    ? describeList({ ...STRING, enum: [...new Set(values)] }, maxItems)
    : describeList(STRING, 0);
}

export function createAnalysisOutputSchema(
  { document, checklist }: AnalysisRequest,
  { passages }: Evidence,
): JsonSchema {
  return describeObject({
    summary: STRING,
    obligations: describeList(STRING),
    deadlines: describeList(describeObject({ date: STRING, description: STRING })),
    riskyClauses: describeList(
      describeObject({
        quote: STRING,
        riskId: { ...STRING, enum: [...listRisks(checklist).map(({ id }) => id), 'other'] },
        citations: describeSelection(
          passages.map(({ provision }) => provision.id),
          MAX_CITATION_COUNT,
        ),
        title: STRING,
        explanation: STRING,
      }),
    ),
    missingDetails: describeSelection(
      listRequiredDetails(document, checklist).map(({ text }) => text),
      MAX_ITEM_COUNT,
    ),
  });
}

export function parseAnalysisOutput(output: unknown): AnalysisOutput {
  if (outputSchema.isValidSync(output, { strict: true })) return output;
  throw new MalformedOutputError('The document analysis does not match outputSchema');
}
