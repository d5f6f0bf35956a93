import { isCalendarDate } from '@sonaluna/domain';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTheme } from 'styled-components/native';

import { useFieldError } from '../../helpers/hooks/useFieldError';
import { useLocale } from '../../helpers/hooks/useLocale';
import type { DateTimeFieldProps } from './dateTimeProps';
import { FieldBox, FieldFrame } from './FieldFrame';

export const DateTimeField = <Values extends FieldValues, Checked>({
  control,
  name,
  mode,
  label,
  hint,
  range,
}: DateTimeFieldProps<Values, Checked>) => {
  const { dates } = useLocale();
  const { type, colors, isDark } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const value = field.value as string | undefined;
  // The browser reports a half-typed or impossible date as empty; handing that back would erase it.
  const [firstValue] = useState(value);
  // Day and month stand in the browser's order, which may not be that of the app's language.
  const dateInWords = value && isCalendarDate(value) ? dates.full(value) : undefined;

  return (
    <FieldFrame label={label} hint={dateInWords ?? hint} error={useFieldError(fieldState.error)}>
      <FieldBox $isFocused={isFocused} $hasError={fieldState.invalid}>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          defaultValue={firstValue}
          min={range?.earliest}
          max={range?.latest}
          onChange={({ target }) => field.onChange(target.value || null)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            fontFamily: 'system-ui',
            ...type.input,
            lineHeight: 'normal',
            padding: '14px 16px',
            border: 0,
            outline: 0,
            background: 'none',
            color: value ? colors.text : colors.muted,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      </FieldBox>
    </FieldFrame>
  );
};
