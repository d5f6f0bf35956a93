import type { Locale, User } from '@sonaluna/domain';

import type { ApiClient } from '../../helpers/http';

export class AccountService {
  constructor(private readonly api: ApiClient) {}

  sendCode(email: string, locale: Locale) {
    return this.api.request<void>({
      method: 'POST',
      url: '/auth/code',
      data: { email, locale },
      isForGuests: true,
    });
  }

  checkCode(email: string, code: string) {
    return this.api.request<{ token: string; user: User }>({
      method: 'POST',
      url: '/auth/verify',
      data: { email, code },
      isForGuests: true,
    });
  }

  signOut() {
    return this.api.request<void>({ method: 'POST', url: '/auth/sign-out' });
  }

  fetchUser() {
    return this.api.request<User>({ url: '/me' });
  }

  deleteEverything() {
    return this.api.request<void>({ method: 'DELETE', url: '/me' });
  }
}
