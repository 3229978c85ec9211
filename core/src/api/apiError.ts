import { isAxiosError } from 'axios';

import type { Error as ErrorReply } from './generated';

export const NETWORK_ERROR_CODE = 'network_error';

/** The server's error reply. `status` is null when no reply arrived. */
export type ApiError = ErrorReply & { status: number | null };

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorReply> | undefined>(error)) {
    throw error;
  }
  const { response, message } = error;
  if (!response) {
    return { status: null, code: NETWORK_ERROR_CODE, message };
  }
  // A proxy's error page has no `code`.
  const reply = response.data?.code ? response.data : {};
  return { status: response.status, code: 'unexpected_reply', message, ...reply };
}

/** The `code` of an error that an API hook or `unwrap()` produced. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as Partial<ApiError> | undefined)?.code;
}
