import { isAxiosError } from 'axios';

import type { ApiSchemas } from '@/types/ApiSchemas';

/** `server_error` is an error response without problem details, such as a proxy's. */
export type ErrorCode = ApiSchemas['ProblemCode'] | 'network_error' | 'server_error' | 'device_error';

/** A serializable failure of a request or of a local operation. */
export interface AppError {
  code: ErrorCode;
  message: string;
  status?: number;
  retryAfterSeconds?: number;
}

export function createAppError(error: unknown): AppError {
  if (!isAxiosError<{ code?: ErrorCode } | undefined>(error)) return { code: 'device_error', message: String(error) };
  if (!error.response) return { code: 'network_error', message: error.message };
  const { data, headers, status } = error.response;
  return {
    code: data?.code ?? 'server_error',
    message: error.message,
    status,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}

export function isAppError(error: unknown): error is AppError {
  return typeof error === 'object' && error !== null && 'code' in error && typeof error.code === 'string';
}

/** Reads the code from an endpoint's `error`, or from what `unwrap()` throws. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAppError(error) ? error.code : undefined;
}
