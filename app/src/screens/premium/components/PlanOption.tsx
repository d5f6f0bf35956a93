import type { Plan } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, FieldBox, Fill, Icon, Row, Touchable } from '../../../components';
import { useLocale } from '../../../helpers/hooks/useLocale';

type PlanOptionProps = { plan: Plan; isChosen: boolean; onChoose: (planId: string) => void };

export const PlanOption = ({ plan, isChosen, onChoose }: PlanOptionProps) => {
  const { t } = useTranslation();
  const price = plan.price.toLocaleString(useLocale().locale, {
    style: 'currency',
    currency: plan.currency,
  });

  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={() => onChoose(plan.id)}>
      <Option $isFocused={isChosen}>
        <Row $gap={12}>
          <Icon name={isChosen ? 'check-circle' : 'circle'} tone={isChosen ? 'primary' : 'muted'} />
          <Fill>
            <AppText variant="strong">{t(`premium.${plan.period}.name`)}</AppText>
            <AppText tone="muted">{t(`premium.${plan.period}.price`, { price })}</AppText>
          </Fill>
        </Row>
      </Option>
    </Touchable>
  );
};

const Option = styled(FieldBox)`
  padding: 10px 16px;
`;
