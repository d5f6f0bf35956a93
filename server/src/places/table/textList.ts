import { transcode } from 'node:buffer';

export type TextList = {
  length: number;
  at: (line: number) => string;
  /** Just past a line's last letter this is `LINE_END`, which sorts before any letter. */
  codeAt: (line: number, column: number) => number;
};

export const LINE_END = '\n';

/** Lines kept as one string: a million separate ones would take several times the memory. */
export const openTextList = (lines: Buffer): TextList => {
  // Node keeps a long UTF-16 string off the heap, which V8 lets grow to four times what it holds.
  const text = transcode(lines, 'utf8', 'utf16le').toString('utf16le');
  const startAfter = (start = 0) => text.indexOf(LINE_END, start) + 1;
  let length = 0;
  for (let start = 0; start < text.length; start = startAfter(start)) length++;
  const starts = new Uint32Array(length + 1);
  for (let line = 0; line < length; line++) starts[line + 1] = startAfter(starts[line]);
  return {
    length,
    at: (line) => text.slice(starts[line], (starts[line + 1] ?? 1) - 1),
    codeAt: (line, column) => text.charCodeAt((starts[line] ?? 0) + column),
  };
};

export const storeTextList = (lines: readonly string[]): Buffer =>
  Buffer.from(lines.map((line) => line + LINE_END).join(''));
