import { hasDeterminer, isRole, type Spot } from './clues';
import { isVerb, readsAsVerb } from './deeds';
import { isListedWithPerson } from './lists';
import { RUSSIAN_SURNAME } from './russianStems';
import type { Token } from './tokens';

const MOST_PARTICLES = 2;
const JOINING_GAP = /^(?:[ -]|\. ?)$/;
const ONE_LETTER_WORD = /^[iaeoyuяаивксуо]$/;
const PATRONYMIC = /(?:вич|вн)[а-я]{0,2}$/;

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

const beginsName = (spot: Spot, next: Token) => {
  const { emphasis, sense, language } = spot.token;
  if (isRole(spot.token)) return false;
  if (emphasis === 'capital') return sense !== 'figure';
  if (sense !== 'wordOrName' && sense !== 'figureOrName') return false;
  if (language === 'ru') return RUSSIAN_SURNAME.test(next.folded) || PATRONYMIC.test(next.folded);
  return emphasis === 'opening' || !(hasDeterminer(spot) || readsAsVerb(spot));
};

/** Spreads from the words known to be names to their surnames, initials and particles. */
export const groupFullNames = (
  text: string,
  sentence: readonly Token[],
  known: readonly boolean[],
): Token[][] => {
  const isNamed = sentence.map(
    (token, at) => known[at] || isListedWithPerson({ text, sentence, at, token }, known),
  );
  for (let at = sentence.length - 2; at >= 0; at -= 1) {
    const [token, next] = [sentence[at], sentence[at + 1]];
    if (!token || !next || !isNamed[at + 1] || !JOINING_GAP.test(next.gapBefore)) continue;
    isNamed[at] ||= isInitial(token, text) || beginsName({ text, sentence, at, token }, next);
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
