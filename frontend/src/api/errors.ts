import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

import { i18n } from '../i18n';
import type { ErrorCode, ErrorResponse } from './generated';
import { zErrorResponse } from './generated/zod.gen';

export type FailureCode = ErrorCode | 'no_connection' | 'timeout';

export interface Failure {
  code: FailureCode;
  params: ErrorResponse['params'];
}

/** Classifies anything that a request can throw. */
export function getFailure(error: unknown): Failure {
  if (!isAxiosError(error)) {
    return { code: 'internal_error', params: {} };
  }
  if (!error.response) {
    return {
      code: error.code === AxiosError.ECONNABORTED ? 'timeout' : 'no_connection',
      params: {},
    };
  }
  // A proxy, or the server's body limit, answers without our error body.
  const isTooLarge = error.response.status === HttpStatusCode.PayloadTooLarge;
  const fallback: Failure = {
    code: isTooLarge ? 'request_too_large' : 'internal_error',
    params: {},
  };
  return zErrorResponse.safeParse(error.response.data).data ?? fallback;
}

/** True when no response arrived, so the server may or may not have carried the request out. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

export function describeFailure({ code, params }: Failure): string {
  return i18n.t(`errors.${code}`, { replace: params });
}

export function getErrorMessage(error: unknown): string {
  return describeFailure(getFailure(error));
}
