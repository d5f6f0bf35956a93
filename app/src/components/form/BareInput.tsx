import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { TextVariant } from '../../constants/theme';

type BareInputProps = TextInputProps & { variant?: TextVariant; ref?: Ref<TextInput> };

/** A themed input without a frame. The box around it shows the focus. */
export const BareInput = ({ variant = 'input', style, ...props }: BareInputProps) => {
  const { type, colors, isDark } = useTheme();
  // iOS pushes a single line off centre when it has a line height.
  const { lineHeight, ...font } = type[variant];

  return (
    <TextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // The page scrolls in its place, and keeps the caret above the keyboard.
      scrollEnabled={props.multiline ? false : undefined}
      style={[
        { ...font, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
        props.multiline && { lineHeight, ...GROWING },
        style,
      ]}
      {...props}
    />
  );
};

// A phone's field grows with its text; fieldSizing makes a browser's do the same.
const GROWING = { textAlignVertical: 'top', fieldSizing: 'content' } as const;
