import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import compression from 'compression';
import express, { Router } from 'express';

import { WEB_BUILD_DIR } from '../stack/paths';
import type { WebApp } from './types';

export const exportedWebApp = (folder = WEB_BUILD_DIR): WebApp => ({
  readPage: () => readFile(join(folder, 'index.html'), 'utf8'),
  isFile: (path) => /^\/(_expo\/|assets\/|favicon\.ico$)/.test(path),
  serveFiles: Router()
    .get('/favicon.ico', express.static(folder))
    // Every other file has a hash of its content in its name.
    .use(compression(), express.static(folder, { immutable: true, maxAge: '1y' })),
});
