import { createNormalizedSchema } from '@legal-rights/contracts/fields';
import { normalizePhone } from '@legal-rights/contracts/phone';
import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import { checkTypedDate, parseTypedDate, type CalendarDate, type DateErrorCode } from '../dates/index.ts';
import { CHOICE_SEPARATOR, type Draft, type DraftField, type DraftValues } from './draft.ts';
import {
  parseAmount,
  parseArticle,
  parseCompanyCode,
  parseDocumentNumber,
  parseFullName,
  parseIban,
  parseTaxId,
} from './fieldParsers.ts';
import { getFormState } from './formState.ts';

const MAX_LINE_LENGTH = 300;
const MAX_MULTILINE_LENGTH = 5000;

type ParsedFieldType = Exclude<DraftField['type'], 'text' | 'multiline' | 'date'>;

/** The message of every rule. The app translates it. */
export type FieldErrorCode = 'text_empty' | 'text_too_long' | `${ParsedFieldType}_invalid` | DateErrorCode;

function hasOption({ options = [] }: DraftField, optionId: string): boolean {
  return options.some(({ id }) => id === optionId);
}

const FIELD_PARSERS: Record<ParsedFieldType, (text: string, field: DraftField) => string | undefined> = {
  name: parseFullName,
  amount: parseAmount,
  phone: normalizePhone,
  email: (text) => (string().email().isValidSync(text) ? text.toLowerCase() : undefined),
  tax_id: parseTaxId,
  company_code: parseCompanyCode,
  iban: parseIban,
  document_number: parseDocumentNumber,
  article: parseArticle,
  choice: (text, field) => (hasOption(field, text) ? text : undefined),
  choices: (text, field) =>
    text.split(CHOICE_SEPARATOR).every((id) => hasOption(field, id)) ? text : undefined,
};

export function getMaxLength(field: DraftField): number {
  return field.type === 'multiline' ? MAX_MULTILINE_LENGTH : MAX_LINE_LENGTH;
}

/** Collapses whitespace and removes invisible characters, some of which are illegal in a DOCX file's XML. */
function cleanText(text: string, field: DraftField): string {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) =>
      line
        .replace(/(?!\s)[\p{Cc}\p{Cf}\p{Cs}\ufffe\uffff]/gu, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join(field.type === 'multiline' ? '\n' : ' ');
}

function parseField(
  field: DraftField,
  input: string,
  values: DraftValues,
  today: CalendarDate,
): { value: string; errorCode?: FieldErrorCode } {
  const text = cleanText(input, field);
  if (!text) return { value: text, errorCode: field.isOptional ? undefined : 'text_empty' };
  if (text.length > getMaxLength(field)) return { value: text, errorCode: 'text_too_long' };
  if (field.type === 'text' || field.type === 'multiline') return { value: text };
  if (field.type === 'date') {
    const earliestDate = parseTypedDate(values[field.earliestFieldId ?? ''] ?? '', today).date;
    const { date, errorCode } = checkTypedDate(text, today, {
      allowsFuture: field.allowsFuture,
      earliestDate,
    });
    return { value: date ?? text, errorCode };
  }
  const value = FIELD_PARSERS[field.type](text, field);
  return value === undefined ? { value: text, errorCode: `${field.type}_invalid` } : { value };
}

function createFieldSchema(field: DraftField, values: DraftValues, today: CalendarDate): StringSchema {
  return createNormalizedSchema((input) => parseField(field, input, values, today).value).test(
    field.type,
    (value, context) => {
      const { errorCode } = parseField(field, value ?? '', values, today);
      return !errorCode || context.createError({ message: errorCode });
    },
  );
}

/** The rules for the form and for the server. `values` decides which fields are active. */
export function createDraftSchema(
  draft: Draft,
  values: DraftValues,
  today: CalendarDate,
): ObjectSchema<DraftValues> {
  const { activeFields } = getFormState(draft, values, today);
  return object(
    Object.fromEntries(activeFields.map((field) => [field.id, createFieldSchema(field, values, today)])),
  );
}
