import { BODIES, type Element, type Placement } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Icon, Row, Touchable } from '../../../components';
import { TOUCH_TARGET, type Tone } from '../../../constants/theme';

export type Share = { name: string; text: string; tone: Element | 'primary'; members: Placement[] };

export const ShareRow = ({ share, onPress }: { share: Share; onPress: () => void }) => {
  const { t } = useTranslation();
  const { name, tone } = share;
  const held = share.members.length;

  return (
    <Line
      aria-label={`${name}: ${t('chart.balance.share', { held, total: BODIES.length })}`}
      onPress={onPress}
    >
      <Name variant="strong">{name}</Name>
      <Meter $gap={3}>
        {BODIES.map((body, index) => (
          <Notch key={body} $fill={index < held ? tone : `${tone}Tint`} />
        ))}
      </Meter>
      <Count variant="label" isCentered>
        {held}
      </Count>
      <Icon name="chevron-right" size={18} tone="muted" />
    </Line>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  min-height: ${TOUCH_TARGET}px;
`;

const Name = styled(AppText)`
  min-width: 126px;
`;

const Meter = styled(Row)`
  flex: 1;
`;

const Notch = styled.View<{ $fill: Tone }>`
  flex: 1;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Count = styled(AppText)`
  min-width: 22px;
`;
