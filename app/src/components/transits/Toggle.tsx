import { styled } from 'styled-components/native';

import { TextLink } from '../buttons/TextLink';

type ToggleProps = { label: string; isOpen: boolean; onChange: (isOpen: boolean) => void };

export const Toggle = ({ label, isOpen, onChange }: ToggleProps) => (
  <SnugLink
    label={label}
    icon={isOpen ? 'chevron-up' : 'chevron-down'}
    aria-expanded={isOpen}
    onPress={() => onChange(!isOpen)}
  />
);

/** Its touch target reaches into the gaps around it. */
export const SnugLink = styled(TextLink)`
  margin: -8px 0;
`;
