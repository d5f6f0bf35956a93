import type { DreamPreviewReply } from '@sonaluna/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type LayoutChangeEvent } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText, Card, Heading, Icon, Row } from '../../../components';
import { useAnnouncement } from '../../../helpers/hooks/useAnnouncement';
import { previewPieces, type PreviewPiece } from '../../../helpers/utils/previewPieces';

type AiPreviewProps = {
  text: string;
  preview: DreamPreviewReply;
  onToggleWord: (word: string) => void;
  /** Tells where the card has appeared, which on a small phone is out of view. */
  onAppear: (top: number) => void;
};

// Chinese may break between any two characters unless a word joiner stands there.
const unbreakable = (text: string) =>
  text.replaceAll(' ', '\u00A0').replace(/[\u4E00-\u9FFF]/g, '$&\u2060');

export const AiPreview = ({ text, preview, onToggleWord, onAppear }: AiPreviewProps) => {
  const { t } = useTranslation();
  const hasAppeared = useRef(false);
  useAnnouncement(t('dreams.previewTitle'));

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    if (!hasAppeared.current) onAppear(nativeEvent.layout.y);
    hasAppeared.current = true;
  };

  const renderPiece = ({ start, written, shown, kind }: PreviewPiece) => {
    if (kind === 'gap') return shown;
    // A link is the one kind of inline text that a phone's screen reader can activate.
    const toggle = { role: 'link', onPress: () => onToggleWord(written) } as const;
    if (kind === 'word')
      return (
        <Text key={start} {...toggle}>
          {shown}
        </Text>
      );
    return (
      <Placeholder key={start} variant="label" tone="onPrimary" {...(kind === 'chosen' && toggle)}>
        {unbreakable(` ${shown} `)}
      </Placeholder>
    );
  };

  return (
    <Card $gap={12} onLayout={handleLayout}>
      <Row $gap={10}>
        <Icon name="eye" size={18} tone="primary" />
        <Heading variant="strong" aria-live="polite">
          {t('dreams.previewTitle')}
        </Heading>
      </Row>
      <Excerpt>{previewPieces(text, preview).map(renderPiece)}</Excerpt>
      <Row>
        <Icon name="eye-off" size={15} tone="muted" />
        <AppText variant="caption" tone="muted">
          {t('dreams.previewHint')}
        </AppText>
      </Row>
    </Card>
  );
};

const Excerpt = styled(AppText)`
  padding: 10px 14px;
  font-size: 16px;
  line-height: 32px;
  border-radius: 14px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.field};
`;

const Placeholder = styled(AppText)`
  padding: 3px 4px;
  line-height: 32px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
