import type { Chapter, Locale } from '@sonaluna/domain';

import { GENERATION_TIMEOUT_MS, type ApiClient } from '../../helpers/http';

export class BookService {
  constructor(private readonly api: ApiClient) {}

  writeChapter(index: number, locale: Locale) {
    return this.api.request<Chapter>({
      method: 'POST',
      url: '/books/chapter',
      data: { index, locale },
      timeout: GENERATION_TIMEOUT_MS,
      isForGuests: index === 1,
    });
  }
}
