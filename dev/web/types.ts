import type { RequestHandler } from 'express';

/** Where the web app comes from: the exported build, or Metro. */
export type WebApp = {
  readPage: () => Promise<string>;
  /** Whether a path names one of the page's scripts, fonts or pictures. */
  isFile: (path: string) => boolean;
  serveFiles: RequestHandler;
};
