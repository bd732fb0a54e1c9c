import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ChatCompletionRequest {
  model: string;
  messages: { role: string; content: unknown }[];
  response_format: { json_schema: { schema: Record<string, unknown> } };
  max_tokens: number;
}

export interface ScriptedResponse {
  /** The model's output. An object is sent as JSON. */
  content?: string | object;
  status?: number;
  errorMessage?: string;
  /** Defaults to a count that grows with the request, as a server reports for a complete prompt. */
  promptTokenCount?: number;
  isHanging?: boolean;
  /** The response is sent once this resolves. */
  release?: Promise<unknown>;
}

export interface ChatModelServer extends AsyncDisposable {
  environment: { CHAT_MODEL_URL: string; CHAT_MODEL_NAME: string };
  requests: ChatCompletionRequest[];
  /** Number of unanswered requests whose client closed the connection. */
  abortedRequestCount: number;
  /** Answers the following requests in order and repeats the last response. Clears `requests`. */
  scriptResponses(...responses: ScriptedResponse[]): void;
}

/** Starts an OpenAI-compatible mock on loopback. */
export async function startChatModelServer(): Promise<ChatModelServer> {
  let script: ScriptedResponse[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as ChatCompletionRequest;
    const {
      content,
      status = 200,
      errorMessage,
      promptTokenCount,
      isHanging,
      release,
    } = script[mock.requests.length] ?? script.at(-1) ?? {};
    mock.requests.push(body);
    response.on('close', () => {
      if (!response.writableEnded) mock.abortedRequestCount++;
    });
    if (isHanging) return;
    await release;
    const completion = {
      choices: [
        {
          finish_reason: 'stop',
          message: { content: typeof content === 'string' ? content : JSON.stringify(content) },
        },
      ],
      // The offset keeps the count away from round context lengths, which the client probes.
      usage: {
        prompt_tokens: promptTokenCount ?? Math.ceil(JSON.stringify(body).length / 3000) * 1000 + 990,
      },
    };
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(status === 200 ? completion : { error: { message: errorMessage } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mock: ChatModelServer = {
    environment: {
      CHAT_MODEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      CHAT_MODEL_NAME: 'mock',
    },
    requests: [],
    abortedRequestCount: 0,
    scriptResponses(...responses) {
      script = responses;
      mock.requests = [];
      mock.abortedRequestCount = 0;
    },
    async [Symbol.asyncDispose]() {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
  return mock;
}
