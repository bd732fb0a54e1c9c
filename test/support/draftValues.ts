import { addPeriod, formatNumericDate, type CalendarDate } from '@legal-rights/content/dates';
import {
  CHOICE_SEPARATOR,
  type Draft,
  type DraftField,
  type DraftValues,
} from '@legal-rights/content/drafts';

/** Fictional values by field id, or else by field type. */
const SAMPLE_VALUES: DraftValues = {
  fullName: 'Вигаданенко Марія Іванівна',
  courtName: 'Прикладівський міський суд',
  issuer: 'Управління зразкових справ у Прикладівській області',
  addressee: 'Прикладівська обласна установа зразкових справ',
  creditor: 'ТОВ «Вигадане тепло»',
  position: 'продавець',
  period: 'жовтень і листопад 2026 року',
  caseNumber: '000/1/26',
  contractNumber: '1/26',
  summonsNumber: '1',
  clause: '4.3',
  goods: 'пральна машина АБВ-100',
  proof: 'довідка міської лікарні',
  officials: 'двоє людей в одностроях, жетон 0000000',
  children: 'Вигаданенко Олег Петрович, 05.03.2018',
  evidence: 'запис відеореєстратора\nПояснення свідка.',
  text: '00000, м. Прикладів, вул. Вигадана, 1, кв. 2',
  multiline: 'Це вигаданий опис обставин, який людина пише своїми словами.\nЦе його другий абзац.',
  name: 'Зразкович Петро Лук’янович',
  amount: '17000',
  phone: '067 000 00 00',
  email: 'maria@example.com',
  tax_id: '0000000000',
  company_code: '00000000',
  iban: 'UA890000000000000000000000000',
  document_number: 'ЕНА 0000001',
  article: 'ч. 1 ст. 122',
};

function getSampleValue({ id, type, options = [] }: DraftField, date: CalendarDate): string | undefined {
  if (type === 'date') {
    return formatNumericDate(/birth/i.test(id) ? addPeriod(date, { count: -35, unit: 'year' }) : date);
  }
  if (type === 'choice') return options[0]?.id;
  if (type === 'choices') return options.map((option) => option.id).join(CHOICE_SEPARATOR);
  return SAMPLE_VALUES[id] ?? SAMPLE_VALUES[type];
}

/** Fills every field of a draft, as typed. Every event happened on `date`. */
export function createDraftValues(draft: Draft, date: CalendarDate): DraftValues {
  return Object.fromEntries(draft.fields.map((field) => [field.id, getSampleValue(field, date)]));
}
