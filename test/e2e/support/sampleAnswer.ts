import type { ProvisionResponse } from '@legal-rights/contracts/legislation';
import type { Answer } from '@legal-rights/contracts/questions';
import type { Page } from '@playwright/test';

const { paragraphIndexes, ...wording } = {
  act: 'Вигаданий кодекс для тестів',
  actId: '0000-00',
  article: '12-1',
  label: 'ст. 12-1 ВКТ',
  editionDate: '2026-03-05',
  url: 'https://zakon.rada.gov.ua/laws/show/0000-00#n12',
  hash: 'cited',
  paragraphIndexes: [8, 9],
};

/** A fictional answer that uses every element of the answer format. */
export const SAMPLE_ANSWER: Answer = {
  text: [
    'Штраф за неявку становить від 17 000 до 25 500 грн. Така сума діє в особливий період.',
    'Що робити зараз:\n• Збережіть повістку.\n• Зателефонуйте юристові.',
    'Як оскаржити:\n1. Отримайте копію постанови.\n2. Подайте скаргу до суду.',
    '> Скаргу подають у письмовій формі.',
    'Це правова інформація від ШІ, а не консультація адвоката.',
  ].join('\n\n'),
  citations: [{ ...wording, paragraphIndexes }],
  immediateSteps: ['Збережіть повістку.', 'Зателефонуйте юристові.'],
  outcome: 'answered',
  guideIds: [],
  category: 'tcc',
};

export const SAMPLE_PROVISION: ProvisionResponse = {
  ...wording,
  title: 'Неявка за викликом',
  paragraphs: Array.from(
    { length: 14 },
    (_, index) =>
      `Абзац ${index + 1}. Особа, яку викликано належним чином, прибуває у визначений строк або повідомляє про причину неявки.`,
  ),
  notes: [{ text: 'Дію абзацу зупинено на час воєнного стану.', paragraphIndex: 9 }],
  rules: [
    { summary: 'За викликом треба з’явитися вчасно.', paragraphIndexes: [0] },
    { summary: 'В особливий період штраф за неявку вищий.', paragraphIndexes },
  ],
  status: 'current',
  confirmedAt: null,
  hasNewerEdition: false,
};

/** Serves the fictional provision, whose cited wording has the fields of `changes`. */
export async function serveSampleProvision(
  page: Page,
  changes: Partial<ProvisionResponse> = {},
): Promise<void> {
  const citedWording = { ...SAMPLE_PROVISION, ...changes };
  const currentWording = {
    ...SAMPLE_PROVISION,
    hash: 'current',
    paragraphs: ['Новий текст статті.'],
    notes: [],
  };
  await page.route(/\/provisions\?/, (route) =>
    route.fulfill({
      json: new URL(route.request().url()).searchParams.has('hash') ? citedWording : currentWording,
    }),
  );
  await page.route('**/provisions/changes', (route) =>
    route.fulfill({
      json: citedWording.status === 'current' ? { provisions: [] } : route.request().postDataJSON(),
    }),
  );
}
