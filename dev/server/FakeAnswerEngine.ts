import type { Answer } from '@legal-rights/contracts/questions';
import type { AnswerEngine, AnswerRequest } from '../../apps/server/src/features/answers/answerEngine.ts';

export const FIXED_ANSWER: Answer = {
  text: [
    'Це тестова відповідь: вона однакова для всіх запитань.',
    'Що робити:\n1. Прочитайте документ.\n2. Збережіть його копію.',
    'Це правова інформація, а не консультація адвоката.',
  ].join('\n\n'),
  citations: [
    {
      act: 'Кодекс України про адміністративні правопорушення',
      actId: '8073-10',
      article: '210-1',
      label: 'ст. 210-1 КУпАП',
      editionDate: '2026-01-01',
      url: 'https://zakon.rada.gov.ua/laws/show/8073-10',
      hash: 'fixed',
      paragraphIndexes: [],
    },
  ],
  immediateSteps: [],
  outcome: 'answered',
  guideIds: [],
  category: 'tcc',
};

export class FakeAnswerEngine implements AnswerEngine {
  requests: AnswerRequest[] = [];
  answer = FIXED_ANSWER;
  /** Replaces the fixed answer, to fail or to depend on the request. */
  implementation?: AnswerEngine['generateAnswer'];
  #suspension?: PromiseWithResolvers<void>;

  async generateAnswer(request: AnswerRequest): Promise<Answer> {
    this.requests.push(request);
    await this.#suspension?.promise;
    return this.implementation ? this.implementation(request) : this.answer;
  }

  /** Keeps every answer pending until `resumeAnswers`. */
  suspendAnswers(): void {
    this.#suspension = Promise.withResolvers();
  }

  resumeAnswers(): void {
    this.#suspension?.resolve();
  }

  reset(): void {
    this.resumeAnswers();
    this.requests = [];
    this.answer = FIXED_ANSWER;
    this.implementation = undefined;
  }
}
