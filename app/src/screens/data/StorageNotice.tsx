import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { AppText, Card, Fill, Icon, IconButton, Row, TextLink } from '../../components';
import { GUTTER } from '../../constants/theme';
import { useStorageNotice } from '../../helpers/hooks/data/useStorageNotice';
import { useAnnouncement } from '../../helpers/hooks/useAnnouncement';

const HEADER_CLEARANCE = 60;

/** Floats over every screen. It is no dialog, because iOS cannot show one beside another. */
export const StorageNotice = observer(() => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const notice = useStorageNotice();
  useAnnouncement(notice?.text);
  if (!notice) return null;

  return (
    <Banner $top={top}>
      <Row $gap={0} $isTop>
        <Message $gap={10} $isTop $hasAction={Boolean(notice.retry)}>
          <Icon name="alert-circle" size={18} tone="gold" />
          <Fill>
            <AppText variant="caption" role="alert">
              {notice.text}
            </AppText>
            {notice.retry && <TextLink label={t('common.retry')} onPress={notice.retry} />}
          </Fill>
        </Message>
        <IconButton icon="x" size={18} label={t('common.close')} onPress={notice.dismiss} />
      </Row>
    </Banner>
  );
});

const Banner = styled(Card)<{ $top: number }>`
  position: absolute;
  top: ${({ $top }) => $top + HEADER_CLEARANCE}px;
  right: ${GUTTER}px;
  left: ${GUTTER}px;
  padding: 2px 2px 2px 16px;
  border-color: ${({ theme }) => theme.colors.gold};
  background-color: ${({ theme }) => theme.colors.goldTint};
`;

const Message = styled(Row)<{ $hasAction: boolean }>`
  flex: 1;
  padding: 13px 0 ${({ $hasAction }) => ($hasAction ? 0 : 13)}px;
`;
