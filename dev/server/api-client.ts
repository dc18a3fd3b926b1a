// Tests use this client to assert on the wire format, so replies are untyped.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Json = any;

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: Json;
}

/** An HTTP client for one caller. `request` returns any reply; the verbs return the body and throw unless 2xx. */
export class ApiClient {
  readonly baseUrl: string;
  readonly token: string | undefined;

  constructor(baseUrl: string, token?: string) {
    this.baseUrl = baseUrl;
    this.token = token;
  }

  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const isJsonReply = response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonReply ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  get(path: string): Promise<Json> {
    return this.requestSuccessfully('GET', path);
  }

  post(path: string, body?: unknown, headers?: Record<string, string>): Promise<Json> {
    return this.requestSuccessfully('POST', path, body, headers);
  }

  put(path: string, body?: unknown): Promise<Json> {
    return this.requestSuccessfully('PUT', path, body);
  }

  patch(path: string, body: unknown): Promise<Json> {
    return this.requestSuccessfully('PATCH', path, body);
  }

  delete(path: string): Promise<Json> {
    return this.requestSuccessfully('DELETE', path);
  }

  private async requestSuccessfully(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Json> {
    const reply = await this.request(method, path, body, headers);
    if (reply.status >= 300)
      throw new Error(`${method} ${path} returned ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
}
