import { DAY_MS, GUEST_RETENTION_DAYS, type BirthProfile } from '@sonaluna/domain';

import { query, type Db } from '../db/query';
import { keyedHash } from '../keyedHash';
import type { ServerParts } from '../parts';
import { after, renewedExpiry } from '../time';

const RETENTION_MS = GUEST_RETENTION_DAYS * DAY_MS;

const hashDevice = ({ settings }: ServerParts, deviceId: string) =>
  keyedHash(settings, 'device', deviceId);

export const saveGuestProfile = async (
  parts: ServerParts,
  deviceId: string,
  profile: BirthProfile,
): Promise<void> => {
  await query(
    parts.pool,
    `INSERT INTO guest_profiles (device_hash, birth_profile, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (device_hash) DO UPDATE SET birth_profile = $2, expires_at = $3`,
    [hashDevice(parts, deviceId), profile, after(parts.clock(), RETENTION_MS)],
  );
};

export const findGuestProfile = async (parts: ServerParts, deviceId: string) => {
  const now = parts.clock();
  const deviceHash = hashDevice(parts, deviceId);
  const [row] = await query<{ profile: BirthProfile; expiresAt: Date }>(
    parts.pool,
    `SELECT birth_profile AS profile, expires_at AS "expiresAt"
     FROM guest_profiles WHERE device_hash = $1`,
    [deviceHash],
  );
  const renewed = row && renewedExpiry(row.expiresAt, now, RETENTION_MS);
  if (renewed) {
    const renew = 'UPDATE guest_profiles SET expires_at = $2 WHERE device_hash = $1';
    await query(parts.pool, renew, [deviceHash, renewed]);
  }
  return row?.profile;
};

/** Removes the device's profile, and gives it if there was one. */
export const takeGuestProfile = async (parts: ServerParts, db: Db, deviceId: string) => {
  const [row] = await query<{ profile: BirthProfile }>(
    db,
    'DELETE FROM guest_profiles WHERE device_hash = $1 RETURNING birth_profile AS profile',
    [hashDevice(parts, deviceId)],
  );
  return row?.profile;
};
