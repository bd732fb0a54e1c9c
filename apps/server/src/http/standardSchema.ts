import { convertSchema } from '@sodaru/yup-to-json-schema';
import { loadVendor } from 'hono-openapi';
import type { Schema } from 'yup';
import { validateInput } from './validateInput.ts';

const VENDOR = 'yup';

interface StandardSchema extends Pick<Schema<unknown>, '~standard'> {
  source: Schema<unknown>;
}

loadVendor(VENDOR, { toJSONSchema: (schema) => convertSchema((schema as StandardSchema).source) });

/** Gives hono-openapi a schema that validates through `validateInput`. */
export function createStandardSchema(source: Schema<unknown>): StandardSchema {
  return {
    source,
    '~standard': {
      version: 1,
      vendor: VENDOR,
      validate: (input) => ({ value: validateInput(source, input) }),
    },
  };
}
