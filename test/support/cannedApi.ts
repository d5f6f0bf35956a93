import { ERROR_STATUS, HOUR_MS, type ErrorCode, type ErrorDetails } from '@sonaluna/domain';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { ApiError, retryAt } from '../../server/src/http/errors';
import { cannedRoutes, cannedState, premiumForAMonth } from './cannedRoutes';

export { CANNED_READING } from './cannedRoutes';

export type CannedRoute = keyof ReturnType<typeof cannedRoutes>;

export type CannedFailure = ErrorCode | 401 | 402 | 403 | 429 | 'timeout' | 'no network';

type Answer = (input: never) => unknown;

const codeFor = (route: CannedRoute, status: 401 | 402 | 403 | 429) => {
  const limits = { 'POST /dreams': 'dream_cooldown', 'POST /books/chapter': 'chapter_limit' };
  const codes = { 401: 'sign_in_required', 402: 'premium_required', 403: 'email_unverified' };
  return (codes[status] ?? limits[route] ?? 'rate_limited') as ErrorCode;
};

const errorFor = (route: CannedRoute, failure: CannedFailure, details?: ErrorDetails) => {
  if (failure === 'timeout') return new AxiosError('Timed out', AxiosError.ECONNABORTED);
  if (failure === 'no network') return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const code = typeof failure === 'number' ? codeFor(route, failure) : failure;
  const inAnHour =
    ERROR_STATUS[code] === 429 && retryAt(new Date(Date.now() + HOUR_MS), new Date());
  return new ApiError(code, { ...inAnHour, ...details });
};

/** The API without a server: hand `http` to the app. */
export const createCannedApi = () => {
  const state = cannedState();
  const usual: Record<CannedRoute, Answer> = cannedRoutes(state);
  const answers = { ...usual };
  const calls: { route: CannedRoute; input: unknown; headers: Record<string, unknown> }[] = [];
  let isReachable = true;

  const adapter = async (config: InternalAxiosRequestConfig) => {
    const route = `${config.method?.toUpperCase()} ${config.url}` as CannedRoute;
    const input = config.data ? JSON.parse(config.data) : { locale: 'en', ...config.params };
    const reply = (status: number, body: unknown) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body) ?? '',
    });

    if (!isReachable) throw errorFor(route, 'no network');
    calls.push({ route, input, headers: config.headers.toJSON() });
    try {
      const body = await answers[route](input as never);
      return reply(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      throw new AxiosError(
        error.message,
        undefined,
        config,
        null,
        reply(error.status, error.reply),
      );
    }
  };

  return {
    http: axios.create({ adapter }),
    state,
    calls,
    /** The bodies or queries that a route has received. */
    sent: (route: CannedRoute) =>
      calls.filter((call) => call.route === route).map((call) => call.input),
    /** Replaces a route's answer; a promise holds the reply back. */
    answer: (route: CannedRoute, answer: (input: never, usual: Answer) => unknown) => {
      answers[route] = (input) => answer(input, usual[route]);
    },
    /** The route fails so until `recover`. A 429 lasts an hour unless `details` say otherwise. */
    fail: (route: CannedRoute, failure: CannedFailure, details?: ErrorDetails) => {
      answers[route] = () => Promise.reject(errorFor(route, failure, details));
    },
    recover: () => void Object.assign(answers, usual),
    setReachable: (reachable: boolean) => void (isReachable = reachable),
    grantPremium: () => void Object.assign(state.user, premiumForAMonth()),
  };
};

export type CannedApi = ReturnType<typeof createCannedApi>;
