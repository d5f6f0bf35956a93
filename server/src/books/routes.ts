import { CHAPTER_THEMES, chapterRequestSchema, cyclic, type Chapter } from '@sonaluna/domain';
import { Router } from 'express';

import { requirePremium, requireVerified } from '../accounts/access';
import { identifyCaller } from '../accounts/caller';
import { requireProfile } from '../accounts/profiles';
import { generate } from '../ai/generate';
import { castNatalChart } from '../charts/natalChart';
import { parseInput } from '../http/input';
import type { ServerParts } from '../parts';
import { chapterClaims } from '../quotas/claims';
import { withQuota } from '../quotas/withQuota';
import { commissionChapter } from './chapter';

export const bookRoutes = (parts: ServerParts): Router =>
  Router().post('/books/chapter', async (req, res) => {
    const caller = await identifyCaller(parts, req);
    const { index, locale } = parseInput(chapterRequestSchema, req.body);
    if (index > 1) {
      requireVerified(caller);
      requirePremium(caller);
    }
    const profile = await requireProfile(parts, caller);
    const theme = cyclic(CHAPTER_THEMES, index - 1);
    const { result } = await withQuota(parts, chapterClaims(caller), () =>
      generate(parts, commissionChapter(theme, locale, castNatalChart(profile, parts.clock()))),
    );
    res.json({ index, theme, ...result } satisfies Chapter);
  });
