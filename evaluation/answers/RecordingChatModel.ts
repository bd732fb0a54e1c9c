import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import type { ChatModel, ChatRequest } from '../../apps/server/src/adapters/chatModel/chatModel.ts';

export class MissingResponseError extends Error {}

/** Writes request N to `<pathPrefix>.request-N.txt` and answers it from `<pathPrefix>.response-N.json`. */
export class RecordingChatModel implements ChatModel {
  requestCount = 0;
  /** True when a response was written for a request that the engine no longer sends. */
  isStale = false;
  readonly #pathPrefix: string;

  constructor(pathPrefix: string) {
    this.#pathPrefix = pathPrefix;
  }

  async generateJson({ instructions, prompt, outputSchema }: ChatRequest): Promise<unknown> {
    this.requestCount++;
    const requestPath = `${this.#pathPrefix}.request-${this.requestCount}.txt`;
    const responsePath = `${this.#pathPrefix}.response-${this.requestCount}.json`;
    const requestText = `# System\n${instructions}\n\n# User\n${prompt}\n\n# Output schema\n${JSON.stringify(outputSchema)}\n`;
    if (!existsSync(responsePath)) {
      await writeFile(requestPath, requestText);
      throw new MissingResponseError(responsePath);
    }
    this.isStale ||= (await readFile(requestPath, 'utf8')) !== requestText;
    return JSON.parse(await readFile(responsePath, 'utf8')) as unknown;
  }
}
