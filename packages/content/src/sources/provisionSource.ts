import { mixed, number, object, string, type InferType } from 'yup';
import type { ProvisionId } from './provisionId.ts';

/** The state of a provision at the time when content was written from it. */
export const provisionSourceSchema = object({
  /** Citation label without the act, such as `ст. 210-1`. */
  label: string().required(),
  editionDate: string()
    .required()
    .matches(/^\d{4}-\d{2}-\d{2}$/),
  /** `Provision.hash` of that edition. A different current hash marks the content as outdated. */
  hash: string().required(),
  /** Stored paragraph indexes are valid only while the provision has this many paragraphs. */
  paragraphCount: number().integer().required(),
}).noUnknown();

export type ProvisionSource = InferType<typeof provisionSourceSchema>;

export type ProvisionSources = Partial<Record<ProvisionId, ProvisionSource>>;

/** The `sources` field of a content file. `npm run content:stamp` writes it. */
export const provisionSourcesSchema = mixed<ProvisionSources>()
  .required()
  .test('provisionSources', '${path} must map each provisionId to a valid source', (sources) =>
    Object.values(sources).every((source) => provisionSourceSchema.isValidSync(source, { strict: true })),
  );
