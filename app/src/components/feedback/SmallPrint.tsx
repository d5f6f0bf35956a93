import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { RADIUS, type Tone } from '../../constants/theme';
import { Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon, type IconName } from '../typography/Icon';

export const Footnote = ({ icon, text }: { icon: IconName; text: string }) => (
  <Inset $gap={12} $isTop>
    <Icon name={icon} size={18} tone="primary" />
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  </Inset>
);

export const Disclaimer = () => {
  const { t } = useTranslation();
  return (
    <Narrow variant="caption" tone="muted" isCentered>
      {t('common.disclaimer')}
    </Narrow>
  );
};

export const Badge = ({
  label,
  tone = 'primary',
}: {
  label: string;
  tone?: 'primary' | 'gold';
}) => (
  <Tag $fill={`${tone}Tint`}>
    <AppText variant="label" tone={tone}>
      {label}
    </AppText>
  </Tag>
);

const Inset = styled(Row)`
  padding: 0 7px;
`;

const Narrow = styled(AppText)`
  margin: 4px 16px 0;
`;

const Tag = styled.View<{ $fill: Tone }>`
  padding: 3px 10px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
