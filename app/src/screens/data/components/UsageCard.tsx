import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Card, Column, Fill, Loading, Notice, Row } from '../../../components';
import type { Tone } from '../../../constants/theme';
import { useSizeText } from '../../../helpers/hooks/data/useSizeText';
import { useStores } from '../../../store/StoresContext';
import type { UsageGroup } from '../../../types/storage';

const TONES: Record<UsageGroup, Tone> = {
  notes: 'primary',
  books: 'soft',
  bookDraft: 'saved',
  dreams: 'gold',
  profile: 'outline',
  caches: 'muted',
  setAside: 'hard',
};

const ALWAYS_LISTED: UsageGroup[] = ['notes', 'books'];

export const UsageCard = observer(() => {
  const { t } = useTranslation();
  const { usage } = useStores().data;
  const sizeText = useSizeText();

  useEffect(() => void usage.reopen(), [usage]);

  if (usage.status === 'failed') {
    return <Notice kind="error" text={t('data.failure.unreadable')} onRetry={() => usage.open()} />;
  }
  if (usage.status !== 'ready')
    return (
      <Card>
        <Loading />
      </Card>
    );

  const held = usage.value.filter(({ count }) => count > 0);
  const listed = usage.value.filter(
    ({ group, count }) => count > 0 || ALWAYS_LISTED.includes(group),
  );
  return (
    <Card $gap={14}>
      <Column $gap={2}>
        <AppText variant="overline" tone="muted" role="heading" aria-level={2}>
          {t('data.onDevice')}
        </AppText>
        <AppText variant="title">
          {sizeText(held.reduce((sum, { bytes }) => sum + bytes, 0))}
        </AppText>
      </Column>
      <Bar $gap={2} aria-hidden>
        {held.map(({ group, bytes }) => (
          <Share key={group} $tone={TONES[group]} $bytes={bytes} />
        ))}
      </Bar>
      <Column $gap={8} role="list">
        {listed.map(({ group, count, bytes }) => (
          <Row key={group} $gap={10} role="listitem" accessible>
            <Dot $tone={TONES[group]} />
            <Fill>
              <AppText>{t(`data.usage.${group}`, { count })}</AppText>
            </Fill>
            <AppText variant="caption" tone="muted">
              {sizeText(bytes)}
            </AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
});

const Bar = styled(Row)`
  border-radius: 5px;
  overflow: hidden;
`;

const Share = styled.View<{ $tone: Tone; $bytes: number }>`
  flex-grow: ${({ $bytes }) => $bytes};
  width: 4px;
  height: 10px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

const Dot = styled.View<{ $tone: Tone }>`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;
