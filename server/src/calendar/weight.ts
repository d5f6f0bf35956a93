import {
  isSlowBody,
  type AspectType,
  type Body,
  type Highlight,
  type Transit,
} from '@sonaluna/domain';

const HARD_ASPECTS: readonly AspectType[] = ['conjunction', 'square', 'opposition'];
const LIGHTS: readonly Body[] = ['sun', 'moon'];

const isMajor = ({ transiting, natal, type, approximate }: Transit) => {
  if (approximate || transiting === 'mercury') return false;
  const isPersonal = !isSlowBody(natal);
  if (isSlowBody(transiting)) return isPersonal || HARD_ASPECTS.includes(type);
  return type === 'conjunction' ? isPersonal : type === 'opposition' && LIGHTS.includes(natal);
};

/** The rule is set out in docs/astrology.md. */
export const weightOf = (transit: Transit): Highlight['weight'] =>
  isMajor(transit) ? 'major' : 'passing';
