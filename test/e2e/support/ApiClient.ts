import {randomUUID} from 'node:crypto';

import {getApiUrl} from './addresses';

/** Calls the server with a session token or a player key, and throws on an error status. */
export class ApiClient {
  constructor(readonly token: string) {}

  async send<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await fetch(`${getApiUrl()}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
