import type { ComponentProps, ReactElement } from 'react';
import { TextInput } from 'react-native-paper';
import { Column } from './layout';
import { Text } from './Text';
import { MAX_FONT_SCALE, useColors } from './theme';

export interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'mode' | 'theme' | 'ref'
> {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The label stands above the field, where it can wrap: a floating label is truncated at large text sizes. */
export function TextField({ label, hint, errorMessage, style, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Column gap="xs">
      <Text variant="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={[{ backgroundColor: colors.surface }, style]}
        mode="outlined"
        aria-label={label}
        error={errorMessage !== undefined}
      />
      {errorMessage === undefined ? (
        hint !== undefined && <Text variant="secondary">{hint}</Text>
      ) : (
        <Text variant="secondary" color="dangerText" role="alert">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}
