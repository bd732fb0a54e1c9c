export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, otherwise text. */
  body: unknown;
}

/** Sends `body` as JSON, unless it is a form or a Blob. */
export type ApiClient = (
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<ApiResponse>;

function encodeBody(body: unknown): FormData | URLSearchParams | Blob | undefined {
  if (
    body === undefined ||
    body instanceof FormData ||
    body instanceof URLSearchParams ||
    body instanceof Blob
  )
    return body;
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  return async (method, path, body, headers) => {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      body: encodeBody(body),
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };
}
