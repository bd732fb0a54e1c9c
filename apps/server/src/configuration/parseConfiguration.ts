import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { OperationalError } from '../logging/OperationalError.ts';

export type Environment = Record<string, string | undefined>;

/** Validates the variables that `schema` declares. The error names every invalid variable, but no value. */
export function parseConfiguration<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: Environment,
): InferType<Schema> {
  try {
    return schema.validateSync(environment, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const messages = error.inner.map((issue) =>
      issue.type === 'typeError' ? `${issue.path} must be a ${String(issue.params?.type)}` : issue.message,
    );
    throw new OperationalError(`Invalid configuration: ${messages.join('; ')}`);
  }
}
