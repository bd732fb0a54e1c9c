import { formatLongDate, type CalendarDate } from '../dates/index.ts';
import { formatAmount } from '../fines/index.ts';
import type { Draft, DraftBlock, DraftField, DraftValues } from './draft.ts';
import { getFormState, isActive } from './formState.ts';

export type DraftParagraph = Pick<DraftBlock, 'style' | 'label' | 'text'>;

export interface RenderedDraft {
  paragraphs: DraftParagraph[];
  /** Optional fields that the filing needs and that were left as a line to fill in by hand. */
  blankFields: DraftField[];
}

/** The date is written by hand, because it must be the day of signing. */
export const SIGNATURE_DATE_LINE = '«___» ____________ 20___ року';
export const BLANK_LINE = '________________';

const PLACEHOLDER_PATTERN = /\{(\w+)\}(\.?)/g;

function formatTaxId(taxId: string): string {
  if (taxId.length === 10) return `РНОКПП ${taxId}`;
  return taxId.length === 9 ? `паспорт № ${taxId}` : `паспорт серії ${taxId.slice(0, 2)} № ${taxId.slice(2)}`;
}

function formatValue(field: DraftField, value: string): string {
  if (field.type === 'date') return formatLongDate(value);
  if (field.type === 'amount') return `${formatAmount(Number(value))} грн`.replaceAll(' ', '\u00a0');
  if (field.type === 'tax_id') return formatTaxId(value);
  return field.options?.find(({ id }) => id === value)?.text ?? value;
}

/** Makes a typed list entry or paragraph match the template's own: a capital first and a full stop last. */
function formatSentence(text: string): string {
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}${/[.,;:!?…]$/.test(text) ? '' : '.'}`;
}

/** Builds the text for both the preview and the DOCX file. `values` are the output of `createDraftSchema`. */
export function renderDraft(draft: Draft, values: DraftValues, today: CalendarDate): RenderedDraft {
  const { flags, activeFields } = getFormState(draft, values, today);
  const blankFields = new Set<DraftField>();

  function fillPlaceholder(_placeholder: string, fieldId: string, fullStop: string): string {
    const field = activeFields.find(({ id }) => id === fieldId);
    if (!field) throw new RangeError(`fieldId must be an active field of ${draft.id}, received ${fieldId}`);
    const value = values[fieldId];
    if (!value) blankFields.add(field);
    const text = value ? formatValue(field, value) : BLANK_LINE;
    return text.endsWith('.') ? text : `${text}${fullStop}`;
  }

  let itemNumber = 0;
  const paragraphs = draft.blocks
    .filter((block) => isActive(block, flags))
    .flatMap(({ style, label, text }) =>
      text
        .replace(PLACEHOLDER_PATTERN, fillPlaceholder)
        .replace(/(№|ч\.|ст\.) (?=\d)/g, '$1\u00a0')
        .split('\n')
        .map((line) => {
          itemNumber = style === 'item' ? itemNumber + 1 : 0;
          if (style === 'item')
            return {
              style,
              text: `${itemNumber}.\u00a0${formatSentence(line.replace(/^(\d\d?[.)]|[-–—•]) /, ''))}`,
            };
          return { style, label, text: style === 'paragraph' ? formatSentence(line) : line };
        }),
    );
  return { paragraphs, blankFields: [...blankFields] };
}
