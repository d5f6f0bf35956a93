import { createProxyMiddleware } from 'http-proxy-middleware';

import type { WebApp } from './types';

export const liveWebApp = async (metroUrl: string): Promise<WebApp> => {
  const readPage = async () => (await fetch(new URL('/?platform=web', metroUrl))).text();
  await readPage().catch((cause: unknown) => {
    throw new Error(`No Metro answers at ${metroUrl}.`, { cause });
  });
  return {
    readPage,
    isFile: (path) => /^\/(_expo|assets|favicon\.ico|symbolicate)\b|\.(bundle|map)$/.test(path),
    serveFiles: createProxyMiddleware({ target: metroUrl, ws: true }),
  };
};
