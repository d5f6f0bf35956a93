import type { TransitAspect } from '../transits';
import type { Language } from './language';

export const transitTheme = (language: Language, { transiting, natal, type }: TransitAspect) =>
  transiting === 'moon'
    ? language.moonTransitThemes[natal][type]
    : language.transitThemes[transiting][natal];
