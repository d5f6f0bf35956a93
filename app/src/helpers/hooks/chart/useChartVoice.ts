import { useTranslation } from 'react-i18next';

import type { ChartKind } from '../../wheel/subjects';
import { useLocale } from '../useLocale';
import { VOICES } from './voice';

export const useChartVoice = (kind: ChartKind) =>
  VOICES[kind](useLocale().wording, useTranslation().t);
