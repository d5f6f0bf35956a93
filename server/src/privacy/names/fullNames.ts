import { hasDeterminer, isRole } from './clues';
import { isVerb, readsAsVerb } from './deeds';
import { RUSSIAN_SURNAME } from './russianStems';
import { ONE_CAPITAL } from './sentences';
import type { Token } from './tokens';

const MOST_PARTICLES = 2;
const JOINING_GAP = /^(?:[ -]|\. ?)$/;
const ONE_LETTER_WORD = /^[iaeoyuяаивксуо]$/;
const PATRONYMIC = /(?:вич|вн)[а-я]{0,2}$/;

export const isParticle = ({ folded, grammar }: Token): boolean => grammar.particles.has(folded);

const isInitial = ({ typed, folded, text, end }: Token) =>
  ONE_CAPITAL.test(typed) && (text[end] === '.' || !ONE_LETTER_WORD.test(folded));

const couldBeName = ({ sense }: Token) => sense !== 'word' && sense !== 'figure';

const continuesName = (token: Token) => {
  const { next } = token;
  if (isInitial(token)) return true;
  // "Larry R. We ran": the dot of an initial may also end the sentence.
  const opensSentence = token.gapBefore.includes('.') && token.isFrequent;
  if (isRole(token) || token.isInPhrase || opensSentence) return false;
  if (token.emphasis === 'capital' || token.sense === 'rareName') return true;
  if (token.sense === 'unknown')
    return token.gapBefore === '-' || (token.folded.length > 3 && !isVerb(token));
  return (
    couldBeName(token) && !token.isFrequent && !isVerb(token) && next !== undefined && isVerb(next)
  );
};

const continuesAfterParticle = (token: Token) => token.emphasis === 'capital' && couldBeName(token);

const beginsName = (token: Token, next: Token) => {
  const { emphasis, sense, language } = token;
  if (isRole(token)) return false;
  if (emphasis === 'capital') return sense !== 'figure';
  if (sense !== 'wordOrName' && sense !== 'figureOrName') return false;
  if (language === 'ru') return RUSSIAN_SURNAME.test(next.folded) || PATRONYMIC.test(next.folded);
  return emphasis === 'opening' || !(hasDeterminer(token) || readsAsVerb(token));
};

/** Spreads from the words known to be names to their surnames, initials and particles. */
export const groupFullNames = (tokens: readonly Token[], known: Iterable<Token>): Token[][] => {
  const named = new Set(known);
  // A set's loop also visits what is added on the way.
  for (const next of named) {
    const token = next.previous;
    if (token && JOINING_GAP.test(next.gapBefore) && (isInitial(token) || beginsName(token, next)))
      named.add(token);
  }

  const names: Token[][] = [];
  let open: Token[] | undefined;
  let particles: Token[] = [];
  for (const token of tokens) {
    if (open && !(token.previous && JOINING_GAP.test(token.gapBefore))) open = undefined;
    const carriesOn = particles.length > 0 ? continuesAfterParticle : continuesName;

    if (open && (named.has(token) || carriesOn(token))) open.push(...particles, token);
    else if (named.has(token)) names.push((open = [token]));
    else if (open && isParticle(token) && particles.length < MOST_PARTICLES) {
      particles.push(token);
      continue;
    } else open = undefined;
    particles = [];
  }
  return names;
};
