import { expect, it } from 'vitest';
import { startChatModelServer } from '../../../../../test/support/startChatModelServer.ts';
import { createOpenAiChatModel } from './openAiChatModel.ts';

const REQUEST = {
  instructions: 'Опиши.',
  prompt: 'Фото',
  outputSchema: { type: 'object' },
  maxOutputTokens: 50,
  signal: new AbortController().signal,
};

it('sends images as data URLs before the prompt', async () => {
  await using mock = await startChatModelServer();
  mock.scriptResponses({ content: { pageCount: 1 } });
  expect(
    await createOpenAiChatModel(mock.environment).generateJson({
      ...REQUEST,
      images: [Uint8Array.of(255, 216, 255)],
    }),
  ).toEqual({ pageCount: 1 });
  expect(mock.requests[0].messages[1].content).toEqual([
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/' } },
    { type: 'text', text: 'Фото' },
  ]);
});

it('accepts a complete prompt whose token count happens to be a context length', async () => {
  await using mock = await startChatModelServer();
  mock.scriptResponses(
    { content: { pageCount: 1 }, promptTokenCount: 4096 },
    { content: '{', promptTokenCount: 4128 },
  );
  expect(await createOpenAiChatModel(mock.environment).generateJson(REQUEST)).toEqual({ pageCount: 1 });
  expect(mock.requests.map((request) => request.max_tokens)).toEqual([50, 1]);
});

it('names CHAT_MODEL_URL when the server has stopped', async () => {
  const mock = await startChatModelServer();
  await mock[Symbol.asyncDispose]();
  await expect(createOpenAiChatModel(mock.environment).generateJson(REQUEST)).rejects.toThrow(
    'CHAT_MODEL_URL is unreachable',
  );
});
