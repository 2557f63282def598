import { type AxiosRequestConfig, HttpStatusCode } from 'axios';

import type { PickedFile } from '../adapters/types';
import { getLanguage } from '../i18n';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

/** The server refuses a larger body before it has read it, which can look like a lost connection. */
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

// The server words a first sign-in email and a visitor's messages in this language.
client.instance.interceptors.request.use((request) => {
  request.headers.set('Accept-Language', getLanguage());
  return request;
});

export function configureApiClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

export function setBearerToken(token: string | null): void {
  client.setConfig({ auth: token ?? undefined });
}

export function getServerUrl(): string {
  return client.getConfig().baseURL ?? '';
}

export function getCalendarFileUrl(bookingToken: string): string {
  return `${getServerUrl()}/public/bookings/${bookingToken}/booking.ics`;
}

export function getPublicFileUrl(fileId: string): string {
  return `${getServerUrl()}/public/files/${fileId}`;
}

/** Returns the request options of a route that takes one `file` part. */
export function buildUploadOptions(file: PickedFile) {
  const filePart = file.formPart as Blob;
  return {
    body: { file: filePart },
    // The generated serializer would turn React Native's file descriptor into JSON.
    bodySerializer: () => {
      const formData = new FormData();
      formData.append('file', filePart);
      return formData;
    },
    // Without it, axios on Android labels the form as URL-encoded and the upload fails.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: FILE_TIMEOUT_MS,
  };
}

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseErrorBody(body: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(body)));
  } catch {
    return undefined;
  }
}

/** The request options of a route that returns a file. A refusal still arrives parsed. */
export const DOWNLOAD_OPTIONS = {
  responseType: 'arraybuffer',
  timeout: FILE_TIMEOUT_MS,
  transformResponse: (body: ArrayBuffer, _headers, status) =>
    status === HttpStatusCode.Ok ? body : parseErrorBody(body),
} satisfies AxiosRequestConfig;
