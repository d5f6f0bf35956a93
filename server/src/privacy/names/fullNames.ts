import { isVerb } from './clues';
import { isRole } from './isName';
import type { Token } from './tokens';

const MOST_PARTICLES = 2;
const JOINING_GAP = /^(?:[ -]|\. ?)$/;
const ONE_LETTER_WORD = /^[iaeoyuяаивксуо]$/;
const AND = /^(?:and|y|e|и)$/;

export const isParticle = ({ folded, grammar }: Token): boolean => grammar.particles.has(folded);

const isInitial = (token: Token, text: string) =>
  /^\p{Lu}$/u.test(token.typed) && (text[token.end] === '.' || !ONE_LETTER_WORD.test(token.folded));

const couldBeName = ({ sense }: Token) => sense !== 'word' && sense !== 'figure';

const continuesName = (token: Token, next: Token | undefined) => {
  if (isRole(token) || token.isInPhrase) return false;
  if (token.emphasis === 'capital' || token.sense === 'rareName') return true;
  if (token.sense === 'unknown')
    return token.gapBefore === '-' || (token.folded.length > 3 && !isVerb(token));
  return (
    couldBeName(token) && !token.isFrequent && !isVerb(token) && next !== undefined && isVerb(next)
  );
};

const beginsName = (token: Token) =>
  !isRole(token) &&
  (token.emphasis === 'capital'
    ? token.sense !== 'figure'
    : token.emphasis === 'opening' && token.sense === 'wordOrName');

/** "Rose and Megan": a capital that is listed together with a name. */
const isListedWith = (sentence: readonly Token[], isNamed: readonly boolean[]) => {
  const [first, second] = sentence;
  if (first?.emphasis !== 'opening' || first.sense !== 'wordOrName' || !second) return false;
  return AND.test(second.folded) ? isNamed[2] : second.gapBefore === ', ' && isNamed[1];
};

/** Spreads from the words known to be names to their surnames, initials and particles. */
export const groupFullNames = (
  text: string,
  sentence: readonly Token[],
  known: readonly boolean[],
): Token[][] => {
  const isNamed = [...known];
  if (isListedWith(sentence, isNamed)) isNamed[0] = true;
  for (let at = sentence.length - 2; at >= 0; at -= 1) {
    const [token, next] = [sentence[at], sentence[at + 1]];
    if (!token || !next || !isNamed[at + 1] || !JOINING_GAP.test(next.gapBefore)) continue;
    isNamed[at] ||= isInitial(token, text) || beginsName(token);
  }

  const names: Token[][] = [];
  let open: Token[] | undefined;
  let particles: Token[] = [];
  sentence.forEach((token, at) => {
    if (!JOINING_GAP.test(token.gapBefore)) open = undefined;
    const carriesOn = () =>
      particles.length > 0
        ? token.emphasis === 'capital' && couldBeName(token) && !token.isPlace
        : isInitial(token, text) || continuesName(token, sentence[at + 1]);

    if (open && (isNamed[at] || carriesOn())) open.push(...particles, token);
    else if (isNamed[at]) names.push((open = [token]));
    else if (open && isParticle(token) && particles.length < MOST_PARTICLES) {
      particles.push(token);
      return;
    } else open = undefined;
    particles = [];
  });
  return names;
};
