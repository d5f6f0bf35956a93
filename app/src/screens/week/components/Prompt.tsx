import { styled } from 'styled-components/native';

import { AppText, Row } from '../../../components';

export const Prompt = ({ text }: { text: string }) => (
  <Row $gap={12} $isTop>
    <Bullet />
    <AppText variant="reading">{text}</AppText>
  </Row>
);

const Bullet = styled.View`
  width: 6px;
  height: 6px;
  margin: 9px 0 0 2px;
  transform: rotate(45deg);
  background-color: ${({ theme }) => theme.colors.gold};
`;
