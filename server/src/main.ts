import { startServer } from './startServer';

// The listeners stay, because npm and some supervisors deliver a signal twice.
const stopSignal = new Promise<string>((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});

const server = await startServer(process.env).catch((error: unknown) => {
  process.stderr.write(`${error instanceof Error ? error.message : String(error)}\n`);
  process.exit(1);
});

server.parts.log.info({ signal: await stopSignal }, 'stopping');
await server.stop();
