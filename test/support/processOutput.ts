import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

/** The first line that matches. Later output is drained, so that a full pipe never blocks. */
export const waitForLine = async (output: Readable, pattern: RegExp): Promise<string> => {
  const earlier: string[] = [];
  const lines = createInterface(output);
  for await (const line of lines) {
    if (pattern.test(line)) {
      lines.close();
      output.resume();
      return line;
    }
    earlier.push(line);
  }
  throw new Error(`The process ended before printing ${pattern}:\n${earlier.join('\n')}`);
};
