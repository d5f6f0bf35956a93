import { ApiError } from '../http/errors';
import type { Caller } from './caller';
import type { Account } from './sessions';

export const requireSignedIn = ({ user }: Caller): Account => {
  if (!user) throw new ApiError('sign_in_required');
  return user;
};

export const requireVerified = (caller: Caller): Account => {
  const user = requireSignedIn(caller);
  if (!user.emailVerified) throw new ApiError('email_unverified');
  return user;
};

/** A guest gets 402 like a free user, since the Paywall leads through sign-in. */
export const requirePremium = ({ user }: Caller): Account => {
  if (!user?.isPremium) throw new ApiError('premium_required');
  return user;
};
