import { fileURLToPath } from 'node:url';

// Bundles sit in dist/bin, as deep as this file, so one relative path serves source and bundle.
const serverFile = (path: string) =>
  fileURLToPath(new URL(`../../server/${path}`, import.meta.url));

export const dataFile = (name: string): string => serverFile(`data/${name}`);

export const MIGRATIONS_FOLDER = serverFile('migrations');
