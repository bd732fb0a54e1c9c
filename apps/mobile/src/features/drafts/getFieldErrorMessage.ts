import { getMaxLength, type DraftField, type FieldErrorCode } from '@legal-rights/content/drafts';
import { t } from '@lingui/core/macro';
import { getErrorMessage } from '../../api/errorMessages';
import { getDateErrorMessages } from '../actions/DateField';

export function getFieldErrorMessage(field: DraftField, errorCode: FieldErrorCode): string {
  const maxLength = getMaxLength(field);
  const choiceMessage =
    field.type === 'choices' ? t`Позначте хоча б один варіант.` : t`Оберіть один варіант.`;
  const messages: Record<FieldErrorCode, string> = {
    ...getDateErrorMessages(),
    text_empty: field.options ? choiceMessage : [t`Заповніть це поле.`, field.hint].join(' ').trim(),
    text_too_long: t`Скоротіть текст до ${maxLength} символів.`,
    choice_invalid: choiceMessage,
    choices_invalid: choiceMessage,
    name_invalid: t`Напишіть прізвище та ім’я повністю, без ініціалів.`,
    amount_invalid: t`Напишіть суму цифрами. Кому ставте лише перед копійками: 12 500 або 12 500,50.`,
    phone_invalid: getErrorMessage('phone_invalid'),
    email_invalid: getErrorMessage('email_invalid'),
    tax_id_invalid: t`РНОКПП має 10 цифр, номер ID-картки — 9, паспорт-книжечка — 2 літери й 6 цифр.`,
    company_code_invalid: t`Код ЄДРПОУ має 8 цифр, РНОКПП — 10.`,
    iban_invalid: t`У номері помилка. Скопіюйте його із застосунку банку: UA і 27 цифр.`,
    document_number_invalid: t`Напишіть номер із документа або «б/н», якщо його немає.`,
    article_invalid: t`Напишіть одну статтю, наприклад: ч. 1 ст. 122 або ч. 3 ст. 210-1.`,
  };
  return messages[errorCode];
}
