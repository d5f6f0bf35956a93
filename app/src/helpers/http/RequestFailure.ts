import { ERROR_STATUS, type ErrorCode, type ErrorDetails, type ErrorReply } from '@sonaluna/domain';
import { AxiosError, isAxiosError } from 'axios';

export type FailureCode = ErrorCode | 'unreachable' | 'timeout';

export class RequestFailure extends Error {
  readonly receivedAt = Date.now();

  constructor(
    readonly code: FailureCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export const isFailure = (error: unknown, ...codes: FailureCode[]): error is RequestFailure =>
  error instanceof RequestFailure && codes.includes(error.code);

export const toRequestFailure = (error: unknown): RequestFailure => {
  if (!isAxiosError<Partial<ErrorReply> | null>(error)) return new RequestFailure('internal');
  if (!error.response)
    return new RequestFailure(error.code === AxiosError.ECONNABORTED ? 'timeout' : 'unreachable');
  // A proxy's error page, or a newer server's code, still needs a message.
  const refusal = error.response.data?.error;
  return refusal && refusal.code in ERROR_STATUS
    ? new RequestFailure(refusal.code, refusal)
    : new RequestFailure('unavailable');
};
