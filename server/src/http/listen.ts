import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { finished } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@sonaluna/domain';

import type { Settings } from '../settings';
import { refuseBrokenHttp } from './errorReplies';

// Longer than the minute for which load balancers keep an idle connection.
const KEEP_ALIVE_MS = 65 * SECOND_MS;
const DRAIN_POLL_MS = 25;

/** Puts the API inside a larger site. */
export type Mount = (api: RequestListener) => RequestListener;

// A route counts as busy until it ends its reply, even if the client has gone: a reading must
// still be stored for the phone that lost its signal.
const watchReplies = (api: RequestListener) => {
  let open = 0;
  const abandoned = new Set<ServerResponse>();
  const forgetEnded = () => abandoned.forEach((res) => res.writableEnded && abandoned.delete(res));

  const watchedApi: RequestListener = (req, res) => {
    open += 1;
    finished(res, () => {
      open -= 1;
      abandoned.add(res);
      forgetEnded();
    });
    api(req, res);
  };
  const isBusy = () => {
    forgetEnded();
    return open + abandoned.size > 0;
  };
  return { watchedApi, isBusy };
};

export const listen = async (
  api: RequestListener,
  { port, host, leaseMs }: Settings,
  mount: Mount = (whole) => whole,
) => {
  const { watchedApi, isBusy } = watchReplies(api);
  const site = mount(watchedApi);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (req, res) => {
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
