import type { DraftField, DraftValues, FieldErrorCode } from '@legal-rights/content/drafts';
import { t } from '@lingui/core/macro';
import type { ComponentRef, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { TextField, type TextFieldProps } from '../../ui';
import { DateField } from '../actions/DateField';
import { ChoiceField } from './ChoiceField';
import { getFieldErrorMessage } from './getFieldErrorMessage';

const CODE_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

const INPUT_PROPS: Partial<Record<DraftField['type'], Partial<TextFieldProps>>> = {
  // A long name of an authority or an address wraps instead of scrolling out of view.
  text: { multiline: true, submitBehavior: 'blurAndSubmit' },
  multiline: { multiline: true, contentStyle: { minHeight: 120 } },
  name: { autoCapitalize: 'words', autoCorrect: false },
  amount: { inputMode: 'decimal' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  company_code: { inputMode: 'numeric' },
  article: { autoCapitalize: 'none', autoCorrect: false },
  tax_id: { ...CODE_PROPS, keyboardType: 'numbers-and-punctuation' },
  iban: CODE_PROPS,
  document_number: CODE_PROPS,
};

interface Props {
  field: DraftField;
  control: Control<DraftValues>;
  /** Called for the first invalid field when the form is submitted. */
  onReveal: (fieldView: ComponentRef<typeof View>) => void;
}

export function DraftFormField({ field, control, onReveal }: Props): ReactElement {
  const {
    field: { ref: registerElement, value = '', onChange, onBlur },
    fieldState,
  } = useController({ control, name: field.id });
  const { label, options } = field;
  const inputProps = {
    label: field.isOptional ? t`${label} (необов’язково)` : label,
    hint: field.hint,
    value,
    errorMessage: fieldState.error && getFieldErrorMessage(field, fieldState.error.message as FieldErrorCode),
    onChangeText: onChange,
  };

  function renderInput(): ReactElement {
    if (options)
      return <ChoiceField {...inputProps} options={options} isMultiple={field.type === 'choices'} />;
    if (field.type === 'date')
      return <DateField {...inputProps} allowsFuture={field.allowsFuture} onBlur={onBlur} />;
    return <TextField {...INPUT_PROPS[field.type]} {...inputProps} onBlur={onBlur} />;
  }

  return (
    <View
      collapsable={false}
      ref={(view) => {
        if (view) registerElement({ focus: () => onReveal(view) });
      }}
    >
      {renderInput()}
    </View>
  );
}
