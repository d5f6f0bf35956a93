import { requireSignedIn } from '../accounts/access';
import { requireDevice, type Caller, type Client } from '../accounts/caller';
import type { Claim } from './limits';

// An account is counted by its email address, so deleting it and signing up again resets nothing.
// Where several quotas are full, the first in the list names the refusal.

const aiClaims = (caller: Caller): Claim[] => [
  { quota: 'aiCalls', subject: caller.user?.email ?? requireDevice(caller) },
  { quota: 'aiCallsByClient', subject: caller.address },
];

export const dreamClaims = (caller: Caller): Claim[] => [
  { quota: 'dreams', subject: requireSignedIn(caller).email },
  ...aiClaims(caller),
];

export const chapterClaims = (caller: Caller): Claim[] =>
  caller.user?.isPremium
    ? [{ quota: 'premiumChapters', subject: caller.user.email }, ...aiClaims(caller)]
    : [
        { quota: 'firstChapters', subject: requireDevice(caller) },
        { quota: 'firstChaptersByClient', subject: caller.address },
        ...aiClaims(caller),
      ];

export const signInClaims = ({ address }: Client): Claim[] => [
  { quota: 'signInsByClient', subject: address },
];

export const codeClaims = (client: Client, email: string): Claim[] => [
  { quota: 'codes', subject: email },
  ...signInClaims(client),
];
