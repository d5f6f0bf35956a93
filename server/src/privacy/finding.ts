import type { HiddenKind } from '@sonaluna/domain';

import { allMatches } from './text/patterns';
import { type Span, spanOf } from './text/spans';

/** Findings of one kind with the same `identity` share a placeholder. */
export type Finding = Span & { kind: HiddenKind; identity: string };

export const findingAt = (text: string, span: Span, kind: HiddenKind): Finding => {
  const detail = text.slice(span.start, span.end);
  return { start: span.start, end: span.end, kind, identity: detail.replace(/[ ().-]/g, '') };
};

/** A pattern that needs context around the detail marks the detail as its closing group. */
export const findMatches = (text: string, pattern: RegExp, kind: HiddenKind): Finding[] =>
  allMatches(text, pattern).map((match) => {
    const { end } = spanOf(match);
    return findingAt(text, { start: end - (match.groups?.detail ?? match[0]).length, end }, kind);
  });
