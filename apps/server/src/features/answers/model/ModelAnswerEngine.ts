import type { Answer } from '@legal-rights/contracts/questions';
import { MalformedOutputError, type ChatModel } from '../../../adapters/chatModel/chatModel.ts';
import type { Clock } from '../../../context.ts';
import type { AnswerEngine, AnswerRequest } from '../answerEngine.ts';
import { AI_DISCLAIMER } from '../answerText.ts';
import type { Draft } from '../evidence.ts';
import {
  runAnswerPipeline,
  type DraftRequest,
  type DraftWriter,
  type IndexProvider,
} from '../runAnswerPipeline.ts';
import { buildPrompt } from './buildPrompt.ts';
import { INSTRUCTIONS } from './instructions.ts';
import { createOutputSchema, MALFORMED_DRAFT, parseModelOutput } from './modelOutput.ts';

const MAX_OUTPUT_TOKENS = 800;

export class ModelAnswerEngine implements AnswerEngine, DraftWriter {
  readonly disclaimer = AI_DISCLAIMER;
  readonly #legislation: IndexProvider;
  readonly #chatModel: ChatModel;
  readonly #clock: Clock;

  constructor(legislation: IndexProvider, chatModel: ChatModel, clock: Clock) {
    this.#legislation = legislation;
    this.#chatModel = chatModel;
    this.#clock = clock;
  }

  generateAnswer(request: AnswerRequest): Promise<Answer> {
    return runAnswerPipeline(this.#legislation.index, request, this);
  }

  async writeDraft(request: DraftRequest): Promise<Draft> {
    try {
      const output = await this.#chatModel.generateJson({
        instructions: INSTRUCTIONS,
        prompt: await buildPrompt(request, this.#clock.now()),
        outputSchema: createOutputSchema(request.evidence),
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        signal: request.evidence.request.signal,
      });
      return parseModelOutput(output);
    } catch (error) {
      if (error instanceof MalformedOutputError) return MALFORMED_DRAFT;
      throw error;
    }
  }
}
