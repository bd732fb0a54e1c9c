import OpenAI, { APIError } from 'openai';
import { object, string } from 'yup';
import { parseConfiguration, type Environment } from '../../configuration/parseConfiguration.ts';
import { createUrlSchema } from '../../configuration/variableSchemas.ts';
import { ApiError } from '../../http/ApiError.ts';
import { OperationalError } from '../../logging/OperationalError.ts';
import { assertCompletePrompt } from './assertCompletePrompt.ts';
import { ContextOverflowError, MalformedOutputError, type ChatModel, type ChatRequest } from './chatModel.ts';

const TEMPERATURE = 0.2;

export const chatModelConfigurationSchema = object({
  CHAT_MODEL_URL: createUrlSchema(['http', 'https']).required(),
  CHAT_MODEL_NAME: string().required(),
  // The client requires a key. A server without authentication ignores it.
  CHAT_MODEL_API_KEY: string().default('none'),
});

function createMessages({
  instructions,
  prompt,
  images = [],
}: ChatRequest): OpenAI.ChatCompletionMessageParam[] {
  const imageParts = images.map((image) => ({
    type: 'image_url' as const,
    image_url: { url: `data:image/jpeg;base64,${Buffer.from(image).toString('base64')}` },
  }));
  return [
    { role: 'system', content: instructions },
    {
      role: 'user',
      content: imageParts.length > 0 ? [...imageParts, { type: 'text', text: prompt }] : prompt,
    },
  ];
}

/** A server's error message can quote the prompt, so the result keeps only the status. */
function convertRequestError(error: unknown): unknown {
  if (!(error instanceof APIError)) return error;
  const status: unknown = error.status;
  if (typeof status !== 'number')
    return new OperationalError('The server at CHAT_MODEL_URL is unreachable', { cause: error });
  const message = `The server at CHAT_MODEL_URL responded with status ${status}`;
  if (status === 429 || status === 503) return new ApiError('model_busy', message);
  // The servers share no error code for this condition.
  if (status === 400 && /context/i.test(error.message))
    return new ContextOverflowError('rejected the prompt as too long');
  return new OperationalError(message);
}

/** A client of an OpenAI-compatible server: llama-server, vLLM or Ollama. */
export function createOpenAiChatModel(environment: Environment): ChatModel {
  const configuration = parseConfiguration(chatModelConfigurationSchema, environment);
  const client = new OpenAI({
    baseURL: configuration.CHAT_MODEL_URL,
    apiKey: configuration.CHAT_MODEL_API_KEY,
    maxRetries: 0,
    logLevel: 'off',
  });

  async function requestCompletion(request: ChatRequest): Promise<OpenAI.ChatCompletion> {
    try {
      return await client.chat.completions.create(
        {
          model: configuration.CHAT_MODEL_NAME,
          messages: createMessages(request),
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'output', strict: true, schema: request.outputSchema },
          },
          temperature: TEMPERATURE,
          // Ollama ignores `max_completion_tokens`.
          max_tokens: request.maxOutputTokens,
        },
        { signal: request.signal },
      );
    } catch (error) {
      request.signal.throwIfAborted();
      throw convertRequestError(error);
    }
  }

  return {
    async generateJson(request): Promise<unknown> {
      const { choices, usage } = await requestCompletion(request);
      await assertCompletePrompt(
        request,
        usage?.prompt_tokens,
        async (probe) => (await requestCompletion(probe)).usage?.prompt_tokens,
      );
      try {
        return JSON.parse(choices[0]?.message.content ?? '') as unknown;
      } catch {
        throw new MalformedOutputError(
          `The chat model returned invalid or incomplete JSON with maxOutputTokens ${request.maxOutputTokens}`,
        );
      }
    },
  };
}
