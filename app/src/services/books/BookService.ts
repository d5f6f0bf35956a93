import type { Chapter, Locale } from '@sonaluna/domain';

import type { ApiClient } from '../../helpers/http';

export class BookService {
  constructor(private readonly api: ApiClient) {}

  writeChapter(index: number, locale: Locale) {
    return this.api.request<Chapter>({
      method: 'POST',
      url: '/books/chapter',
      data: { index, locale },
      waitsForAi: true,
      isForGuests: index === 1,
    });
  }
}
