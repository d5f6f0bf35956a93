import type { IsoInstant, Locale } from '@sonaluna/domain';

import type { StoredSettings } from '../../types/storage';
import type { KeptValue } from './KeptValue';

export class SettingsStore {
  constructor(
    private readonly kept: KeptValue<StoredSettings>,
    private readonly deviceLocale: Locale,
  ) {}

  get locale(): Locale {
    return this.kept.value?.locale ?? this.deviceLocale;
  }

  get termsAcceptedAt(): IsoInstant | null {
    return this.kept.value?.termsAcceptedAt ?? null;
  }

  get isUnsaved(): boolean {
    return this.kept.isUnsaved;
  }

  chooseLocale(locale: Locale) {
    return this.change({ locale });
  }

  acceptTerms() {
    return this.change({ termsAcceptedAt: new Date().toISOString() });
  }

  withdrawTerms() {
    return this.change({ termsAcceptedAt: null });
  }

  private change(changes: Partial<StoredSettings>) {
    return this.kept.set({ locale: null, termsAcceptedAt: null, ...this.kept.value, ...changes });
  }
}
