import { t } from '@lingui/core/macro';
import type { TextFieldProps } from './TextField';

export function getPhoneFieldProps(): TextFieldProps {
  return {
    label: t`Номер телефону`,
    hint: t`Іноземний номер починайте з «+» і коду країни.`,
    placeholder: '067 123 45 67',
    inputMode: 'tel',
  };
}
