import { BOOK_CHAPTERS, type BirthDetails } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { AppText, NightCard } from '../../../components';
import { useBirthLine } from '../../../helpers/hooks/useBirthLine';

export const BookCover = ({ birth, written }: { birth: BirthDetails; written: number }) => {
  const { t } = useTranslation();
  const birthLine = useBirthLine();
  return (
    <NightCard>
      <AppText variant="overline" tone="gold">
        {t('book.written', { written, total: BOOK_CHAPTERS })}
      </AppText>
      <AppText variant="hero">{t('book.name')}</AppText>
      <AppText variant="caption" tone="muted">
        {birthLine(birth)}
      </AppText>
    </NightCard>
  );
};
