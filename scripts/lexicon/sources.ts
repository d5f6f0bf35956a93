import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { fold, splitList } from '../../server/src/privacy/text/fold';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const sourceFile = (path: string): string => here(`node_modules/${path}`);

export const sourceJson = <T>(path: string): T =>
  JSON.parse(readFileSync(sourceFile(path), 'utf8')) as T;

/** Loaded by name at run time, so that the project type-checks without these packages. */
export const sourcePackage = <T>(name: string): Promise<T> => import(name) as Promise<T>;

export const sourceModule = <T>(path: string): Promise<T> =>
  sourcePackage<T>(pathToFileURL(sourceFile(path)).href);

/** One of our own lists in `lists/`, folded. `#` starts a comment and `_` joins a phrase. */
export const ownList = (name: string): string[] =>
  splitList(fold(readFileSync(here(`lists/${name}.txt`), 'utf8').replace(/#.*/g, '')));

export const ownSet = (name: string): Set<string> => new Set(ownList(name));
