import { ASPECT_TONES } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { styled } from 'styled-components/native';

import { Row } from '../../layouts/Boxes';
import { AppText } from '../../typography/AppText';
import { AspectLine } from './AspectLines';

const SAMPLES = ['square', 'trine'] as const;

export const Legend = () => {
  const { t } = useTranslation();
  return (
    <Keys $wraps>
      {SAMPLES.map((type) => (
        <Row key={type} $gap={6}>
          <Svg width={21} height={4} aria-hidden>
            <AspectLine type={type} d="M1 2H20" strokeWidth={1.7} />
          </Svg>
          <AppText variant="small" tone="muted">
            {t(`chart.wheel.${ASPECT_TONES[type]}`)}
          </AppText>
        </Row>
      ))}
    </Keys>
  );
};

const Keys = styled(Row)`
  justify-content: center;
  row-gap: 2px;
  column-gap: 18px;
  margin: -12px 8px 12px;
`;
