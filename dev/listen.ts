import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Resolves with the port taken, which the system picks for port 0. */
export const listen = async (server: Server, port = 0, host = LOOPBACK): Promise<number> => {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
};
