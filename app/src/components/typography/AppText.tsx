import { Text, type TextProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import type { TextVariant, Tone } from '../../constants/theme';

type AppTextProps = TextProps & { variant?: TextVariant; tone?: Tone; isCentered?: boolean };

export const AppText = ({
  variant = 'body',
  tone = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) => {
  const { type, colors } = useTheme();
  return (
    <Text
      style={[
        type[variant],
        { color: colors[tone], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
};

export const Heading = (props: AppTextProps) => (
  <AppText variant="heading" role="heading" aria-level={2} {...props} />
);

/** Above a card, in line with the screen's title. */
export const SectionHeading = styled(Heading)`
  margin: 2px 4px -6px;
`;
