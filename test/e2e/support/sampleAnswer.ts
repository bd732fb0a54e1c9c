import type { ProvisionResponse } from '@legal-rights/contracts/legislation';
import type { Answer } from '@legal-rights/contracts/questions';
import { FIXED_ANSWER } from '../../../dev/server/FakeAnswerEngine.ts';
import type { TestServer } from '../../support/startTestServer.ts';

/** A fictional answer that uses every element of the answer format. */
export const SAMPLE_ANSWER: Answer = {
  text: [
    'Штраф за неявку становить від 17 000 до 25 500 грн. Така сума діє в особливий період.',
    'Що робити зараз:\n• Збережіть повістку.\n• Зателефонуйте юристові.',
    'Як оскаржити:\n1. Отримайте копію постанови.\n2. Подайте скаргу до суду.',
    'Текст закону:\n> Скаргу подають у письмовій формі.',
    'Це правова інформація від ШІ, а не консультація адвоката.',
  ].join('\n\n'),
  citations: FIXED_ANSWER.citations,
  immediateSteps: ['Збережіть повістку.', 'Зателефонуйте юристові.'],
  outcome: 'answered',
  guideIds: [],
  category: 'tcc',
};

/** Makes the engine return `SAMPLE_ANSWER` with a citation of the server's current wording, which it returns. */
export async function setSampleAnswer(
  server: TestServer,
  article = '210-1',
  paragraphIndexes = [2, 3],
): Promise<ProvisionResponse> {
  const { body } = await server.request('GET', `/provisions?actId=8073-10&article=${article}`);
  const provision = body as ProvisionResponse;
  const { act, actId, label, editionDate, url, hash } = provision;
  server.answerEngine.answer = {
    ...SAMPLE_ANSWER,
    citations: [{ act, actId, article, label, editionDate, url, hash, paragraphIndexes }],
  };
  return provision;
}
