import { object, string, type InferType } from 'yup';

/** The state of a provision at the time when content was written from it. */
export const provisionSourceSchema = object({
  /** Citation label without the act, such as `ст. 210-1`. */
  label: string().required(),
  editionDate: string()
    .required()
    .matches(/^\d{4}-\d{2}-\d{2}$/),
  /** `Provision.hash` of that edition. A different current hash marks the content as outdated. */
  hash: string().required(),
}).noUnknown();

export type ProvisionSource = InferType<typeof provisionSourceSchema>;
