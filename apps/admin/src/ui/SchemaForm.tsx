import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Form, type FormProps } from 'react-admin';
import type { AnyObjectSchema } from 'yup';

/** A refreshed record must not overwrite what the operator has typed. */
const RESET_OPTIONS = { keepDirtyValues: true };

/** A form that validates with the schema that the server uses. */
export function SchemaForm({ schema, ...props }: FormProps & { schema: AnyObjectSchema }): ReactElement {
  return <Form noValidate resolver={yupResolver(schema)} resetOptions={RESET_OPTIONS} {...props} />;
}
