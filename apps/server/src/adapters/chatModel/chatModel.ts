import { OperationalError } from '../../logging/OperationalError.ts';

export interface ChatRequest {
  /** The system message. It must not contain users' text. */
  instructions: string;
  /** The only user message. Ollama drops earlier messages that exceed its context without any signal. */
  prompt: string;
  /** JPEG files. A text-only model rejects or ignores them. */
  images?: readonly Uint8Array[];
  /** JSON Schema of the output. Avoid `maxLength`: servers enforce it by cutting the text mid-word. */
  outputSchema: Record<string, unknown>;
  maxOutputTokens: number;
  /** Aborting closes the connection, which stops the generation. */
  signal: AbortSignal;
}

export interface ChatModel {
  /** Returns the parsed output. The caller validates it, because a server can ignore `outputSchema`. */
  generateJson(request: ChatRequest): Promise<unknown>;
}

/** The output is not complete JSON. Unlike other failures, another generation can succeed. */
export class MalformedOutputError extends OperationalError {}

/** The prompt does not fit the model server's context. */
export class ContextOverflowError extends OperationalError {
  constructor(symptom: string) {
    super(
      `The server at CHAT_MODEL_URL ${symptom}. Raise its context length to at least 32768 tokens per request: ` +
        'OLLAMA_CONTEXT_LENGTH for Ollama, --ctx-size for llama-server, --max-model-len for vLLM',
    );
  }
}
