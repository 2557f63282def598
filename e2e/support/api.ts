import { randomBytes, randomUUID } from 'node:crypto';

import { SERVER_URL } from './environment';

/** The time that the app and the server see in one test. */
export interface TestClock {
  now: string;
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** For `X-Forwarded-For`, so that tests share no rate limit counter. */
export function generateClientAddress(): string {
  return `2001:db8::${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}`;
}

/** Calls the server directly, to arrange data and to check what was stored. */
export class ApiClient {
  constructor(
    private readonly clock: TestClock,
    readonly token = '',
    private readonly basePath = '',
  ) {}

  async signIn(email: string): Promise<ApiClient> {
    const { token } = await new ApiClient(this.clock).post('/dev/sessions', { email });
    return new ApiClient(this.clock, token);
  }

  scopeToBranch(branchId: string): ApiClient {
    return new ApiClient(this.clock, this.token, `/branches/${branchId}`);
  }

  get = (path: string) => this.sendRequest('GET', path);
  post = (path: string, body?: object) => this.sendRequest('POST', path, body);
  put = (path: string, body: object) => this.sendRequest('PUT', path, body);
  delete = (path: string) => this.sendRequest('DELETE', path);

  private async sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${SERVER_URL}${this.basePath}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        'Content-Type': 'application/json',
        'X-Dev-Time': this.clock.now,
        'X-Forwarded-For': generateClientAddress(),
      },
      body: body && JSON.stringify({ idempotency_key: randomUUID(), ...body }),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered status=${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }
}
