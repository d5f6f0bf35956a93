import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { TextField, TextLink } from '../../../components';
import type { useBirthForm } from '../../../helpers/hooks/birth/useBirthForm';

type OffsetFieldProps = Pick<ReturnType<typeof useBirthForm>, 'control' | 'zoneOffset'>;

/** Few people need it, so it stays folded until it is asked for or holds a value. */
export const OffsetField = ({ control, zoneOffset }: OffsetFieldProps) => {
  const { t } = useTranslation();
  const [isOpened, setIsOpened] = useState(false);
  const open = () => setIsOpened(true);

  return useWatch({ control, name: 'utcOffset' }) || isOpened ? (
    <TextField
      control={control}
      name="utcOffset"
      label={t('birth.offset.label')}
      placeholder={
        zoneOffset
          ? t('birth.offset.automaticAs', { offset: zoneOffset })
          : t('birth.offset.automatic')
      }
      hint={t('birth.offset.hint')}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      onChangeText={open}
    />
  ) : (
    <Opener icon="sliders" label={t('birth.offset.correct')} onPress={open} />
  );
};

const Opener = styled(TextLink)`
  margin: -8px 6px;
`;
