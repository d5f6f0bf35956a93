import { createHmac } from 'node:crypto';

import type { Settings } from './settings';

/** Finds a row again without holding the value. `purpose` keeps tables from being joined on it. */
export const keyedHash = ({ hashSecret }: Settings, purpose: string, value: string): Buffer =>
  createHmac('sha256', hashSecret).update(`${purpose}\n${value}`).digest();
