import { ContextOverflowError, type ChatRequest } from './chatModel.ts';

const CONTEXT_LENGTH_STEPS = [1024, 1000];
const RESERVED_TOKEN_COUNT = 4;
const PROBE_WORD_COUNT = 32;

function resemblesContextLength(tokenCount: number): boolean {
  return CONTEXT_LENGTH_STEPS.some(
    (step) => (tokenCount + RESERVED_TOKEN_COUNT) % step <= 2 * RESERVED_TOKEN_COUNT,
  );
}

/**
 * Throws `ContextOverflowError` when the server cut the prompt, which shows only in `promptTokenCount`.
 * Tokenizers differ threefold on Ukrainian, so the length of the text reveals only a severe cut. A count at a
 * round context length is checked with a longer prompt: a server that cuts reports the same count again.
 */
export async function assertCompletePrompt(
  request: ChatRequest,
  promptTokenCount: number | undefined,
  countPromptTokens: (probe: ChatRequest) => Promise<number | undefined>,
): Promise<void> {
  if (!promptTokenCount) return;
  const wordCount = `${request.instructions} ${request.prompt}`.match(/\p{L}+/gu)?.length ?? 0;
  const probe = {
    ...request,
    prompt: request.prompt + ' probe'.repeat(PROBE_WORD_COUNT),
    maxOutputTokens: 1,
  };
  const isTruncated =
    promptTokenCount < wordCount ||
    (resemblesContextLength(promptTokenCount) && (await countPromptTokens(probe)) === promptTokenCount);
  if (isTruncated)
    throw new ContextOverflowError(`cut a prompt of ${wordCount} words to ${promptTokenCount} tokens`);
}
