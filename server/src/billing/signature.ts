import { createHmac, timingSafeEqual } from 'node:crypto';

export const SIGNATURE_HEADER = 'X-Sonaluna-Signature';

/** The value of the signature header for a webhook body, exactly as it is sent. */
export const signWebhook = (secret: string, body: string | Buffer): string =>
  `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;

export const isSigned = (secret: string, body: Buffer, signature = ''): boolean => {
  const given = Buffer.from(signature.toLowerCase());
  const expected = Buffer.from(signWebhook(secret, body));
  return given.length === expected.length && timingSafeEqual(given, expected);
};
