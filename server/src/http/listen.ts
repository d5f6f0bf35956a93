import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@sonaluna/domain';

import type { Settings } from '../settings';
import { refuseBrokenHttp } from './errorReplies';

const TIMEOUTS = {
  // Longer than the minute for which load balancers keep an idle connection.
  keepAliveTimeout: 65 * SECOND_MS,
  // For receiving a request, not for answering it.
  requestTimeout: 30 * SECOND_MS,
};
const DRAIN_POLL_MS = 25;

/** Puts the API inside a larger site. */
export type Mount = (api: RequestListener) => RequestListener;

// A route counts as busy until it ends its reply, even if the client has gone: a reading must
// still be stored for the phone that lost its signal.
const watchReplies = (api: RequestListener, longestWorkMs: number) => {
  let open = 0;
  const abandoned = new Set<ServerResponse>();

  const watchedApi: RequestListener = (req, res) => {
    open += 1;
    res.once('close', () => {
      open -= 1;
      if (res.writableEnded) return;
      abandoned.add(res);
      setTimeout(() => abandoned.delete(res), longestWorkMs).unref();
    });
    api(req, res);
  };
  const isBusy = () => open > 0 || [...abandoned].some((res) => !res.writableEnded);
  return { watchedApi, isBusy };
};

export const listen = async (
  api: RequestListener,
  { port, host, leaseMs }: Settings,
  mount: Mount = (whole) => whole,
) => {
  const { watchedApi, isBusy } = watchReplies(api, leaseMs);
  const site = mount(watchedApi);
  const server = createServer(TIMEOUTS, (req, res) => {
    if (!server.listening) res.setHeader('Connection', 'close');
    site(req, res);
  });
  await once(server.on('clientError', refuseBrokenHttp).listen(port, host), 'listening');

  const close = async () => {
    server.close();
    const deadline = performance.now() + leaseMs;
    while (isBusy() && performance.now() < deadline) await sleep(DRAIN_POLL_MS);
    server.closeAllConnections();
  };
  return { port: (server.address() as AddressInfo).port, close };
};
