import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';

export const Column = styled.View<{ $gap?: number; $isCentered?: boolean }>`
  gap: ${({ $gap = 0 }) => $gap}px;
  ${({ $isCentered }) => $isCentered && 'align-items: center;'}
`;

/** Takes the room that its neighbours leave. */
export const Fill = styled(Column)`
  flex: 1;
`;

export const Row = styled.View<{
  $gap?: number;
  $isSpread?: boolean;
  $isTop?: boolean;
  $wraps?: boolean;
}>`
  flex-direction: row;
  gap: ${({ $gap = 8 }) => $gap}px;
  align-items: ${({ $isTop }) => ($isTop ? 'flex-start' : 'center')};
  ${({ $isSpread }) => $isSpread && 'justify-content: space-between;'}
  ${({ $wraps }) => $wraps && 'flex-wrap: wrap;'}
`;

export const Page = styled(Fill)`
  background-color: ${({ theme }) => theme.colors.page};
`;

// As CSS, the shadow would become the iOS-only shadow* props.
const Lifted = ({ style, ...props }: ViewProps) => (
  <View style={[{ boxShadow: `0 4px 16px ${useTheme().colors.shadow}` }, style]} {...props} />
);

export const Card = styled(Lifted)<{ $gap?: number }>`
  gap: ${({ $gap = 0 }) => $gap}px;
  padding: 16px;
  border-radius: ${RADIUS.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => (theme.isDark ? theme.colors.rule : theme.colors.card)};
  background-color: ${({ theme }) => theme.colors.card};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.rule};
`;

/** Its children with a rule between each two. */
export const Divided = ({ children }: { children: ReactNode }) => (
  <Column>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={isValidElement(child) ? child.key : index}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Column>
);

export const ListCard = ({ children }: { children: ReactNode }) => (
  <SlimCard>
    <Divided>{children}</Divided>
  </SlimCard>
);

const SlimCard = styled(Card)`
  padding: 4px 16px;
`;
