import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { useFieldError } from '../../helpers/hooks/useFieldError';
import { FieldBox, FieldFrame } from './FieldFrame';

type TextFieldProps<Values extends FieldValues, Checked> = TextInputProps & {
  control: Control<Values, unknown, Checked>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Inside the box, under the text. */
  footer?: ReactNode;
};

export const TextField = <Values extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
  footer,
  onChangeText,
  ...props
}: TextFieldProps<Values, Checked>) => {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldError(fieldState.error);
  const [isFocused, setIsFocused] = useState(false);
  const { type, colors, isDark } = useTheme();

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox $isFocused={isFocused} $hasError={fieldState.invalid}>
        <BareInput
          aria-label={label}
          value={field.value}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // iOS pushes a single line off centre when it has a line height.
          style={props.multiline ? type.reading : { ...type.input, lineHeight: undefined }}
          {...props}
        />
        {footer}
      </FieldBox>
    </FieldFrame>
  );
};

const BareInput = styled.TextInput`
  padding: 14px 16px;
  color: ${({ theme }) => theme.colors.text};
  outline-width: 0;
  outline-style: solid;
  ${({ multiline }) => multiline && 'min-height: 156px; text-align-vertical: top;'}
`;
