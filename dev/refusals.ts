import type { ErrorRequestHandler, Response } from 'express';
import { ValidationError } from 'yup';

export const refuse = (res: Response, status: number, code: string, message: string): void => {
  res.status(status).json({ error: { code, message } });
};

const causeOf = ({ path, message }: Error & { path?: string }) =>
  path && !message.startsWith(`${path} `) ? `${path}: ${message}` : message;

export const explainBadInput: ErrorRequestHandler = (error: unknown, _req, res, next) =>
  ValidationError.isError(error) || error instanceof SyntaxError
    ? refuse(res, 400, 'invalid_request', causeOf(error))
    : next(error);
