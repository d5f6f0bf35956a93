import { randomInt } from 'node:crypto';

import { CODE_DIGITS, CODE_LIFETIME_MS, CODE_MAX_TRIES } from '@sonaluna/domain';

import { query, type Db } from '../db/query';
import { keyedHash } from '../keyedHash';
import type { ServerParts } from '../parts';
import { after } from '../time';

const hashEmail = ({ settings }: ServerParts, email: string) => keyedHash(settings, 'email', email);

const hashCode = ({ settings }: ServerParts, email: string, code: string) =>
  keyedHash(settings, 'code', `${code} ${email}`);

export const drawCode = (): string =>
  String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

/** Replaces the address's earlier code. */
export const storeCode = (parts: ServerParts, db: Db, email: string, code: string) =>
  query(
    db,
    `INSERT INTO sign_in_codes (email_hash, code_hash, tries, expires_at) VALUES ($1, $2, 0, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, tries = 0, expires_at = $3`,
    [hashEmail(parts, email), hashCode(parts, email, code), after(parts.clock(), CODE_LIFETIME_MS)],
  );

export const discardCode = (parts: ServerParts, db: Db, email: string) =>
  query(db, 'DELETE FROM sign_in_codes WHERE email_hash = $1', [hashEmail(parts, email)]);

/** Counts a try, and uses the code up if it is right. In a transaction, tries take turns. */
export const redeemCode = async (parts: ServerParts, db: Db, email: string, code: string) => {
  const [attempt] = await query<{ isRight: boolean }>(
    db,
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE email_hash = $1 AND tries < $3 AND expires_at > $4
     RETURNING code_hash = $2 AS "isRight"`,
    [hashEmail(parts, email), hashCode(parts, email, code), CODE_MAX_TRIES, parts.clock()],
  );
  if (!attempt?.isRight) return false;
  await discardCode(parts, db, email);
  return true;
};
