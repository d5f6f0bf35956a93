import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, ListCard, ListRow, Notice, Screen } from '../../components';
import { ClearDataDialog } from './ClearDataDialog';
import { BackupActions } from './components/BackupActions';
import { SetAsideCard } from './components/SetAsideCard';
import { UsageCard } from './components/UsageCard';

export const DataScreen = () => {
  const { t } = useTranslation();
  const [isClearing, setIsClearing] = useState(false);

  return (
    <Screen title={t('data.title')}>
      <UsageCard />
      <Notice kind="caution" icon="smartphone" text={t('data.warning')} />
      <BackupActions />
      <Footnote icon="shield" text={t('data.export.privacy')} />
      <SetAsideCard />
      <ListCard>
        <ListRow
          isDanger
          icon="trash-2"
          title={t('data.clear.action')}
          onPress={() => setIsClearing(true)}
        />
      </ListCard>
      {isClearing && <ClearDataDialog onClose={() => setIsClearing(false)} />}
    </Screen>
  );
};
