import type {
  DreamPreviewReply,
  DreamPreviewRequest,
  DreamReply,
  DreamRequest,
} from '@sonaluna/domain';

import type { ApiClient } from '../../helpers/http';

export class DreamService {
  constructor(private readonly api: ApiClient) {}

  preview(data: DreamPreviewRequest) {
    return this.api.request<DreamPreviewReply>({ method: 'POST', url: '/dreams/preview', data });
  }

  interpret(data: DreamRequest) {
    return this.api.request<DreamReply>({
      method: 'POST',
      url: '/dreams',
      data,
      waitsForAi: true,
    });
  }
}
