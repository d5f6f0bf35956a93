import { LOCALE_NAMES, LOCALES } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoresContext';
import { SelectField } from './SelectField';

const OPTIONS = LOCALES.map((value) => ({ value, label: LOCALE_NAMES[value] }));

export const LanguageField = observer(() => {
  const { t } = useTranslation();
  const { settings } = useStores();
  return (
    <SelectField
      label={t('common.language')}
      icon="globe"
      options={OPTIONS}
      value={settings.locale}
      onChange={(locale) => void settings.chooseLocale(locale)}
      error={settings.isUnsaved ? t('errors.device_failed') : undefined}
    />
  );
});
