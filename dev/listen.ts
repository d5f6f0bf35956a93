import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export const isLoopback = (host: string): boolean =>
  [LOOPBACK, 'localhost', '::1', '[::1]'].includes(host);

/** Resolves with the port taken, which the system picks for port 0. */
export const listen = async (server: Server, port = 0, host = LOOPBACK): Promise<number> => {
  await once(server.listen(port, host), 'listening').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${port} is in use. Stop what holds it, or set another PORT.`, { cause });
  });
  return (server.address() as AddressInfo).port;
};

/** Takes a port and lets go of it, to learn before slow work that it is free. */
export const tryPort = async (wanted: number, host?: string): Promise<number> => {
  const trial = createServer((socket) => socket.destroy());
  const port = await listen(trial, wanted, host);
  await once(trial.close(), 'close');
  return port;
};
