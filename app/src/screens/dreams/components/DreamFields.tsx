import { countCharacters, DREAM_MAX_CHARACTERS, FEELINGS, type Feeling } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, SelectField, TextField, type IconName } from '../../../components';
import type { useDreamForm } from '../../../helpers/hooks/dreams/useDreamForm';

const FEELING_ICONS: Record<Feeling, IconName> = {
  joy: 'sun',
  fear: 'cloud-lightning',
  calm: 'smile',
  confusion: 'help-circle',
  sadness: 'cloud-drizzle',
  other: 'more-horizontal',
};

export const DreamFields = ({
  control,
  text,
  feeling,
  ...props
}: ReturnType<typeof useDreamForm>) => {
  const { t } = useTranslation();
  const used = countCharacters(text);

  return (
    <>
      <TextField
        name="text"
        control={control}
        label={t('dreams.question')}
        placeholder={t('dreams.placeholder')}
        multiline
        onChangeText={props.onWrite}
        footer={
          <Counter variant="caption" tone={used > DREAM_MAX_CHARACTERS ? 'danger' : 'muted'}>
            {t('common.counter', { used, max: DREAM_MAX_CHARACTERS })}
          </Counter>
        }
      />
      <SelectField
        label={t('dreams.feelingQuestion')}
        placeholder={t('dreams.chooseFeeling')}
        icon={feeling ? FEELING_ICONS[feeling] : 'heart'}
        options={FEELINGS.map((value) => ({ value, label: t(`dreams.feelings.${value}`) }))}
        value={feeling}
        error={props.feelingError}
        onChange={props.onChooseFeeling}
      />
    </>
  );
};

const Counter = styled(AppText)`
  align-self: flex-end;
  margin: 0 16px 12px;
`;
