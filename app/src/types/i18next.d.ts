import 'i18next';

import type { TRANSLATIONS } from '../helpers/i18n/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: (typeof TRANSLATIONS)['en'] };
  }
}
