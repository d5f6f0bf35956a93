import { AI_TIMEOUT_HEADER, AI_TIMEOUT_MS, SECOND_MS } from '@sonaluna/domain';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { isFailure, RequestFailure, toRequestFailure } from './RequestFailure';

const TRAVEL_MS = 15 * SECOND_MS;

type Identity = {
  current: () => { deviceId: string; token: string | null; profileId: string | undefined };
  onTokenRejected: () => Promise<void>;
  /** The server knows something of the account that the phone may not. */
  onAccessRefused: () => Promise<void>;
  onProfileMissing: () => Promise<void>;
};

type ApiRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'> & {
  /** Guests may make this call, so an expired session repeats it as one. */
  isForGuests?: boolean;
  /** Outlasts the server's limit for the AI, so that its verdict arrives first. */
  waitsForAi?: boolean;
};

type Call = ApiRequest & { profileId: string | undefined };

export class ApiClient {
  private aiTimeoutMs = AI_TIMEOUT_MS;

  constructor(
    private readonly http: AxiosInstance,
    private readonly identity: Identity,
  ) {}

  /** Rejects with a `RequestFailure`. */
  async request<Reply>(request: ApiRequest): Promise<Reply> {
    // A repeat keeps this id, so that a reply is never for other birth details than were asked for.
    const call = { ...request, profileId: this.identity.current().profileId };
    try {
      return await this.sendInSession(call);
    } catch (error) {
      if (isFailure(error, 'premium_required', 'email_unverified'))
        await this.identity.onAccessRefused();
      const isReplaced = call.profileId !== this.identity.current().profileId;
      if (!isFailure(error, 'profile_missing') || isReplaced) throw error;
      await this.identity.onProfileMissing();
      return this.sendInSession(call);
    }
  }

  private async sendInSession<Reply>({ isForGuests, ...call }: Call): Promise<Reply> {
    const { token } = this.identity.current();
    try {
      return await this.send(call);
    } catch (error) {
      if (!token || !isFailure(error, 'sign_in_required')) throw error;
      // A late refusal of an old token must not end a newer session.
      if (token === this.identity.current().token) await this.identity.onTokenRejected();
      if (!isForGuests) throw error;
      return this.send(call);
    }
  }

  private async send<Reply>({ profileId, waitsForAi, ...request }: Call): Promise<Reply> {
    const { deviceId, token } = this.identity.current();
    const headers = {
      'X-Device-Id': deviceId,
      'X-Profile-Id': profileId,
      Authorization: token && `Bearer ${token}`,
    };
    const timeout = TRAVEL_MS + (waitsForAi ? this.aiTimeoutMs : 0);
    const reply = await this.http
      .request<Reply>({ ...request, timeout, headers })
      .catch((error: unknown) => Promise.reject(toRequestFailure(error)));
    // A hotel's sign-in page answers 200 too.
    if (reply.status !== 204 && typeof reply.data !== 'object')
      throw new RequestFailure('unreachable');
    this.aiTimeoutMs = Number(reply.headers[AI_TIMEOUT_HEADER] ?? AI_TIMEOUT_MS);
    return reply.data;
  }
}
