import { io, type Socket } from 'socket.io-client';

/** Calls the API as one token's holder. The short methods give the body, and throw on a refusal. */
export class Caller {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async request(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<{ status: number; body: any; headers: Headers }> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = response;
    return {
      status,
      headers,
      body: await (headers.get('content-type')?.includes('json') ? response.json() : response.text()),
    };
  }

  private async succeed(method: string, path: string, sent?: unknown) {
    const { status, body } = await this.request(method, path, sent);
    if (status >= 300)
      throw Object.assign(new Error(`${method} ${path}: ${status} ${body.message}`), {
        status,
        code: body.code,
      });
    return body;
  }

  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body?: unknown) => this.succeed('POST', path, body);
  put = (path: string, body?: unknown) => this.succeed('PUT', path, body);
  patch = (path: string, body?: unknown) => this.succeed('PATCH', path, body);
  delete = (path: string) => this.succeed('DELETE', path);

  /** A connected socket that lists what it hears, and does not reconnect. */
  async connect(): Promise<Socket & { heard: [event: string, payload: any][] }> {
    const socket = io(this.url, {
      transports: ['websocket'],
      auth: { token: this.token },
      reconnection: false,
      forceNew: true,
    });
    const heard: [string, any][] = [];
    socket.onAny((event, payload) => heard.push([event, payload]));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return Object.assign(socket, { heard });
  }
}

export function uploadForm(fields: Record<string, string>, bytes: Uint8Array, filename: string) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([Buffer.from(bytes)]), filename);
  return form;
}
