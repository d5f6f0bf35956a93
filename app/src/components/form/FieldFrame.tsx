import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';
import { useAnnouncement } from '../../helpers/hooks/useAnnouncement';
import { Column } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';

export const FIELD_HEIGHT = 54;

type FieldFrameProps = { label: string; error?: string; hint?: string; children: ReactNode };

/** Label above, error below. */
export const FieldFrame = ({ label, error, hint, children }: FieldFrameProps) => {
  useAnnouncement(error);
  return (
    <Column $gap={8}>
      <Inset variant="strong">{label}</Inset>
      {children}
      {error ? (
        <Inset variant="caption" tone="danger" role="alert">
          {error}
        </Inset>
      ) : null}
      {hint && !error ? (
        <Inset variant="caption" tone="muted">
          {hint}
        </Inset>
      ) : null}
    </Column>
  );
};

export const FieldBox = styled.View<{ $isFocused?: boolean; $hasError?: boolean }>`
  min-height: ${FIELD_HEIGHT}px;
  justify-content: center;
  border-radius: ${RADIUS.field}px;
  border-width: 1.5px;
  border-color: ${({ theme: { colors }, $isFocused, $hasError }) => {
    if ($hasError) return colors.danger;
    return $isFocused ? colors.primary : colors.rule;
  }};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Inset = styled(AppText)`
  margin: 0 4px;
`;
