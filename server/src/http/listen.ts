import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@sonaluna/domain';

import type { Settings } from '../settings';
import { refuseBrokenHttp } from './errorReplies';

// Longer than the minute for which load balancers keep an idle connection.
const KEEP_ALIVE_MS = 65 * SECOND_MS;
const DRAIN_POLL_MS = 25;

export const listen = async (handler: RequestListener, { port, host, leaseMs }: Settings) => {
  // A reply stays here until its route ends it, even if the client has gone: a reading must
  // still be stored for the phone that lost its signal.
  const replies = new Set<ServerResponse>();
  const abandoned = new Set<ServerResponse>();
  const countUnderWay = () => {
    for (const res of abandoned) if (res.writableEnded) abandoned.delete(res);
    return replies.size + abandoned.size;
  };

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (req, res) => {
    if (!server.listening) res.setHeader('Connection', 'close');
    replies.add(res);
    res.once('close', () => {
      replies.delete(res);
      abandoned.add(res);
      countUnderWay();
    });
    handler(req, res);
  });
  await once(server.on('clientError', refuseBrokenHttp).listen(port, host), 'listening');

  const close = async () => {
    const closed = once(server.close(), 'close');
    const deadline = performance.now() + leaseMs;
    while (countUnderWay() > 0 && performance.now() < deadline) await sleep(DRAIN_POLL_MS);
    server.closeAllConnections();
    await closed;
  };
  return { port: (server.address() as AddressInfo).port, close };
};
