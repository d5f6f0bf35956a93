import type { Locale } from '@sonaluna/domain';

import { DARK, LIGHT } from './palettes';
import { createTypography } from './typography';

export { NIGHT, NIGHT_GRADIENT, type Tone } from './palettes';
export type { TextVariant } from './typography';

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const RADIUS = { card: 24, field: 18, pill: 999 };

export const createTheme = (isDark: boolean, locale: Locale) => ({
  isDark,
  colors: isDark ? DARK : LIGHT,
  // Inter and Lora have no Chinese characters.
  type: createTypography(locale === 'zh'),
});

export type AppTheme = ReturnType<typeof createTheme>;
