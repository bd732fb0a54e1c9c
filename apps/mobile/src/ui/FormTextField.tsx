import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the schema rejects the value. Schemas are shared with the server and carry no UI text. */
  invalidMessage: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  errorMessage,
  onChangeText,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      errorMessage={fieldState.invalid ? invalidMessage : errorMessage}
    />
  );
}
