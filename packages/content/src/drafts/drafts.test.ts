import { readdirSync, readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createDraftValues } from '../../../../test/support/draftValues.ts';
import {
  calculateCourtFee,
  createDraftSchema,
  draftFileSchema,
  DRAFTS,
  findDraft,
  LATE_FLAG,
  prefillDraft,
  renderDraft,
  sharedDraftFileSchema,
} from './index.ts';

const DATA_DIRECTORY = new URL('../../data/drafts/', import.meta.url);
const TODAY = '2027-01-18';

const readData = (name) => JSON.parse(readFileSync(new URL(`${name}.json`, DATA_DIRECTORY), 'utf8'));
const castValues = (draft, values) =>
  createDraftSchema(draft, values, TODAY).validateSync(values, { stripUnknown: true });

function renderText(draftId, overrides = {}, eventDate = '2027-01-17') {
  const draft = findDraft(draftId);
  const { paragraphs } = renderDraft(
    draft,
    castValues(draft, { ...createDraftValues(draft, eventDate), ...overrides }),
    TODAY,
  );
  return paragraphs.map(({ text }) => text.replaceAll('\u00a0', ' ')).join('\n');
}

function createValueArbitrary(field, sampleValue) {
  const optionIds = field.options?.map(({ id }) => id);
  const values =
    field.type === 'choices'
      ? fc.subarray(optionIds, { minLength: 1 }).map(String)
      : fc.constantFrom(...(optionIds ?? [sampleValue]));
  return field.isOptional ? fc.oneof(values, fc.constant('')) : values;
}

it('has valid shared entries and lists every draft file', () => {
  expect(() => sharedDraftFileSchema.validateSync(readData('shared'), { strict: true })).not.toThrow();
  expect(
    [...DRAFTS.map(({ id }) => id), 'shared', 'subsistence-minimum'].map((name) => `${name}.json`).sort(),
  ).toEqual(readdirSync(DATA_DIRECTORY).sort());
});

describe.each(DRAFTS)('$id', (draft) => {
  it('matches the schema and has a source for every cited provision', () => {
    expect(() => draftFileSchema.validateSync(readData(draft.id), { strict: true })).not.toThrow();
    const provisionIds = [draft, draft.caution, ...Object.values(draft.filing)].flatMap(
      (text) => text?.provisionIds ?? [],
    );
    expect(Object.keys(draft.sources)).toEqual(expect.arrayContaining(provisionIds));
  });

  it('has conditions that refer only to flags of earlier fields', () => {
    const flags = [LATE_FLAG];
    for (const { id, options = [], when, unless } of [...draft.fields, ...draft.deadlines, ...draft.blocks]) {
      expect(flags).toEqual(
        expect.arrayContaining([when, unless].flatMap((condition) => condition?.split('|') ?? [])),
      );
      flags.push(id, ...options.map((option) => `${id}.${option.id}`));
    }
  });

  it('renders any combination of answers without a placeholder, an empty list or doubled punctuation', async () => {
    const valueSets = fc.constantFrom('2027-01-17', '2026-06-01').chain((eventDate) => {
      const sampleValues = createDraftValues(draft, eventDate);
      return fc.record(
        Object.fromEntries(
          draft.fields.map((field) => [field.id, createValueArbitrary(field, sampleValues[field.id])]),
        ),
      );
    });
    await fc.assert(
      fc.property(valueSets, (typedValues) => {
        const values = castValues(draft, { ...typedValues });
        const { paragraphs } = renderDraft(draft, values, TODAY);
        expect(castValues(draft, values)).toEqual(values);
        expect(paragraphs.map(({ text }) => text).join('\n')).not.toMatch(
          /[{}]|undefined|\.\.|,\.| {2}|[a-z]_[a-z]/,
        );
        expect(paragraphs.map(({ style }) => style).join(' ')).toMatch(
          /^(?!.*heading (heading|signature))party .*title .*signature$/,
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

it('asks for renewal only after the last day of the route that the draft takes', () => {
  // Ten days from 6 January end on Saturday. Only the court's code moves that to Monday, 18 January.
  expect(renderText('traffic-fine-claim', {}, '2027-01-06')).toContain('в межах строку');
  expect(renderText('traffic-fine-complaint', {}, '2027-01-06')).toContain('поновити');
  expect(renderText('traffic-fine-claim', {}, '2027-01-05')).toContain(
    'про поновлення строку звернення до адміністративного суду',
  );
  expect(() => renderText('traffic-fine-claim', { lateReason: ' ' }, '2027-01-05')).toThrow('text_empty');
});

it('counts a camera fine from delivery and ignores a delivery date that is no longer asked for', () => {
  const values = { recordingMethod: 'camera', documentDate: '01.12.2026' };
  expect(renderText('traffic-fine-complaint', values)).not.toContain('поновити');
  expect(renderText('traffic-fine-complaint', { ...values, delivery: 'no' })).toContain('поновити');
});

it('keeps typed text as text and removes control characters', () => {
  const text = renderText('police-conduct-complaint', {
    circumstances: 'текст {fullName} $& <w:p>\u0007\r\n\r\nДругий',
    evidence: '1) відео\n- фото',
  });
  expect(text).toContain('Текст {fullName} $& <w:p>.\nДругий.');
  expect(text).toContain('Додатки:\n1. Відео.\n2. Фото.');
});

it('leaves a line for an unknown detail that the filing needs, and reports it', () => {
  const draft = findDraft('tcc-fine-claim');
  const values = castValues(draft, { ...createDraftValues(draft, TODAY), issuerCode: '', email: '' });
  const { paragraphs, blankFields } = renderDraft(draft, values, TODAY);
  expect(blankFields.map(({ id }) => id)).toEqual(['issuerCode']);
  expect(paragraphs.map(({ text }) => text)).toContain('код ЄДРПОУ: ________________');
});

it.each([
  [{ deliveryDate: '16.01.2027' }, 'date_too_early'],
  [{ deliveryDate: '19.01.2027' }, 'date_in_future'],
  [{ grounds: 'absent,unknown' }, 'choices_invalid'],
  [{ circumstances: 'а'.repeat(5001) }, 'text_too_long'],
])('rejects invalid value %#', (overrides, errorCode) => {
  expect(() => renderText('tcc-fine-claim', overrides)).toThrow(errorCode);
});

it('prefills only the facts that an analysis knows', () => {
  const facts = { documentDate: '2027-01-05', fineAmount: 340, recordingMethod: 'camera' };
  expect(prefillDraft(findDraft('traffic-fine-complaint'), facts)).toEqual({
    documentDate: '05.01.2027',
    fineAmount: '340',
    recordingMethod: 'camera',
  });
});

it('rounds a court fee to kopecks', () => {
  expect([0.05, 0.2, 0.4].map(calculateCourtFee)).toEqual([166.4, 665.6, 1331.2]);
});
