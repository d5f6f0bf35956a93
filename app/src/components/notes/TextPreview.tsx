import { countCharacters } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';
import { Column, Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';

export const TextPreview = ({ label, text }: { label: string; text: string }) => {
  const { t } = useTranslation();
  return (
    <Box $gap={4}>
      <Row $gap={2} $isSpread $wraps>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" tone="muted">
          {t('notes.characters', { count: countCharacters(text) })}
        </AppText>
      </Row>
      <AppText variant="caption" tone="muted" numberOfLines={2}>
        {text.trim()}
      </AppText>
    </Box>
  );
};

const Box = styled(Column)`
  padding: 10px 14px;
  border-radius: ${RADIUS.field}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.rule};
  background-color: ${({ theme }) => theme.colors.field};
`;
