import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../store/StoresContext';
import { Notice } from '../feedback/Notice';

/** For a step that would give up a reading that is on its way. */
export const PendingDreamNotice = observer(() => {
  const { t } = useTranslation();
  const { pending } = useStores().reading;
  return pending && <Notice kind="caution" icon="moon" text={t('dreams.atStake')} />;
});
