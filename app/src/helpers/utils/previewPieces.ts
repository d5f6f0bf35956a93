import type { DreamPreviewReply, HiddenKind } from '@sonaluna/domain';

export type PreviewPiece = {
  start: number;
  /** What the person wrote. */
  written: string;
  /** What the AI gets in its place. */
  shown: string;
  kind: HiddenKind | 'word' | 'gap';
};

/** Cuts a dream into its placeholders, its words and what lies between them. */
export const previewPieces = (
  text: string,
  { hidden, words }: DreamPreviewReply,
): PreviewPiece[] => {
  const spans = [
    ...hidden,
    ...words.map(([start, end]) => ({ start, end, kind: 'word' as const, placeholder: undefined })),
  ];
  const pieces: PreviewPiece[] = [];
  let cursor = 0;

  const takeUpTo = (end: number, kind: PreviewPiece['kind'], placeholder?: string) => {
    const written = text.slice(cursor, end);
    if (written) pieces.push({ start: cursor, written, shown: placeholder ?? written, kind });
    cursor = end;
  };

  for (const span of spans.sort((a, b) => a.start - b.start)) {
    takeUpTo(span.start, 'gap');
    takeUpTo(span.end, span.kind, span.placeholder);
  }
  takeUpTo(text.length, 'gap');
  return pieces;
};
