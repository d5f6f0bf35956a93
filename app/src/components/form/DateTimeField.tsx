import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { styled, useTheme } from 'styled-components/native';

import { useFieldError } from '../../helpers/hooks/useFieldError';
import { useLocale } from '../../helpers/hooks/useLocale';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon } from '../typography/Icon';
import type { DateTimeFieldProps } from './dateTimeProps';
import { FieldBox, FieldFrame } from './FieldFrame';

// The pickers run in UTC. In the device's zone a date can slip a day, and some times do not exist.
const ZONE = 'UTC';

const MODES = {
  date: {
    icon: 'calendar',
    toInstant: (date: string) => `${date}T12:00:00Z`,
    fromInstant: (instant: string) => instant.slice(0, 10),
    format: 'full',
  },
  time: {
    icon: 'clock',
    toInstant: (time: string) => `2000-01-01T${time}:00Z`,
    fromInstant: (instant: string) => instant.slice(11, 16),
    format: 'clock',
  },
} as const;

export const DateTimeField = <Values extends FieldValues, Checked>({
  control,
  name,
  mode,
  label,
  placeholder,
  opensAt,
  hint,
  range,
}: DateTimeFieldProps<Values, Checked>) => {
  const { t } = useTranslation();
  const { dates, locale } = useLocale();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { icon, toInstant, fromInstant, format } = MODES[mode];
  const value = field.value as string | undefined;
  const shown = value ? dates[format](value) : placeholder;

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const handleConfirm = (picked: Date) => {
    setIsOpen(false);
    field.onChange(fromInstant(picked.toISOString()));
  };

  return (
    <FieldFrame label={label} hint={hint} error={useFieldError(fieldState.error)}>
      <Touchable aria-label={`${label}: ${shown}`} onPress={handleOpen}>
        <FieldBox $isFocused={isOpen} $hasError={fieldState.invalid}>
          <Line $gap={10}>
            <Icon name={icon} tone="primary" />
            <AppText variant="input" tone={value ? 'text' : 'muted'}>
              {shown}
            </AppText>
          </Line>
        </FieldBox>
      </Touchable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        // A wheel reaches a distant year in a flick or two; a calendar hides the years.
        display="spinner"
        timeZoneName={ZONE}
        locale={locale}
        date={new Date(toInstant(value ?? opensAt))}
        // Given only a latest date, Android stops at 1970.
        minimumDate={range && new Date(`${range.earliest}T00:00:00Z`)}
        maximumDate={range && new Date(`${range.latest}T23:59:59Z`)}
        confirmTextIOS={t('birth.done')}
        cancelTextIOS={t('common.cancel')}
        buttonTextColorIOS={colors.primary}
        positiveButton={{ label: t('birth.done'), textColor: colors.primary }}
        negativeButton={{ label: t('common.cancel'), textColor: colors.primary }}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
};

const Line = styled(Row)`
  padding: 8px 16px;
`;
