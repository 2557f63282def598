import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { client } from '../src/api/generated/client.gen';

type Handler = (request: InternalAxiosRequestConfig) => { status?: number; data?: unknown };

/** Answers the app's requests with `handler`, and returns the list that records them. */
export function stubServer(handler: Handler): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  client.setConfig({
    async adapter(config) {
      requests.push(config);
      const { status = 200, data = {} } = handler(config);
      const response = { status, data, config, statusText: '', headers: {} };
      if (!config.validateStatus?.(status)) {
        throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
      }
      return response;
    },
  });
  return requests;
}

export function buildRefusal(code: string, params = {}) {
  return { status: 409, data: { code, message: code, params } };
}

export function dropConnection(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
