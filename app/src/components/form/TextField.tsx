import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { styled } from 'styled-components/native';

import { useFieldError } from '../../helpers/hooks/useFieldError';
import { BareInput } from './BareInput';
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

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox $isFocused={isFocused} $hasError={fieldState.invalid}>
        <Input
          aria-label={label}
          value={field.value}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          variant={props.multiline ? 'reading' : 'input'}
          {...props}
        />
        {footer}
      </FieldBox>
    </FieldFrame>
  );
};

const Input = styled(BareInput)`
  padding: 14px 16px;
  ${({ multiline }) => multiline && 'min-height: 156px;'}
`;
