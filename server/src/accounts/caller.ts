import { uuidField } from '@sonaluna/domain';
import type { Request } from 'express';
import { object } from 'yup';

import { invalidRequest } from '../http/errors';
import { parseInput } from '../http/input';
import { clientAddress } from '../http/rateLimit';
import type { ServerParts } from '../parts';
import { resumeSession, type Account } from './sessions';

const DEVICE_HEADER = 'X-Device-Id';
const PROFILE_HEADER = 'X-Profile-Id';

const headersSchema = object({ [DEVICE_HEADER]: uuidField(), [PROFILE_HEADER]: uuidField() });

export type Client = { address: string; deviceId?: string; profileId?: string };

export type Caller = Client & { user: Account | null };

/** What a request says of itself, its token aside. */
export const readClient = (req: Request): Client => {
  const headers = parseInput(headersSchema, {
    [DEVICE_HEADER]: req.get(DEVICE_HEADER) || undefined,
    [PROFILE_HEADER]: req.get(PROFILE_HEADER) || undefined,
  });
  return {
    address: clientAddress(req),
    deviceId: headers[DEVICE_HEADER],
    profileId: headers[PROFILE_HEADER],
  };
};

export const readToken = (req: Request): string | undefined =>
  req.get('Authorization')?.replace(/^Bearer +/i, '');

/** A token that is sent must be good: its holder is never taken for a guest. */
export const identifyCaller = async (parts: ServerParts, req: Request): Promise<Caller> => {
  const client = readClient(req);
  const token = readToken(req);
  const user = token ? await resumeSession(parts, token) : null;
  return { ...client, deviceId: client.deviceId ?? user?.deviceId, user };
};

export const requireDevice = ({ deviceId }: Client): string => {
  if (!deviceId) throw invalidRequest([DEVICE_HEADER], `A guest must send ${DEVICE_HEADER}.`);
  return deviceId;
};
