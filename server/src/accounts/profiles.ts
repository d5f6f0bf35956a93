import type { BirthProfile } from '@sonaluna/domain';

import { query } from '../db/query';
import { ApiError } from '../http/errors';
import type { ServerParts } from '../parts';
import { requireDevice, type Caller } from './caller';
import { findGuestProfile, saveGuestProfile } from './guestProfiles';

/** Stores the profile under the account, or for a guest under the device. */
export const saveProfile = async (
  parts: ServerParts,
  caller: Caller,
  profile: BirthProfile,
): Promise<void> => {
  if (!caller.user) return saveGuestProfile(parts, requireDevice(caller), profile);
  const save = 'UPDATE users SET birth_profile = $2 WHERE id = $1';
  await query(parts.pool, save, [caller.user.id, profile]);
};

/** The caller's profile, or 409. One that another phone stored under another id is not theirs. */
export const requireProfile = async (parts: ServerParts, caller: Caller): Promise<BirthProfile> => {
  const { user, profileId } = caller;
  const profile = user ? user.profile : await findGuestProfile(parts, requireDevice(caller));
  if (!profile || (profileId && profileId !== profile.id)) throw new ApiError('profile_missing');
  return profile;
};
