import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer, LanguageField, ListCard, ListRow, Screen } from '../../components';
import type { useProfileActions } from '../../helpers/hooks/account/useProfileActions';
import { useBirthLine } from '../../helpers/hooks/useBirthLine';
import { ClearDataDialog } from '../data/ClearDataDialog';
import { AccountCard } from './components/AccountCard';
import { PartingDialog } from './components/PartingDialog';

const LEGAL_PAGES = [
  ['terms', 'file-text'],
  ['privacy', 'shield'],
  ['credits', 'heart'],
] as const;

export const ProfileView = ({
  user,
  birth,
  go,
  parting,
  onAskParting,
  onPart,
}: ReturnType<typeof useProfileActions>) => {
  const { t } = useTranslation();
  const birthLine = useBirthLine();
  const [isClearing, setIsClearing] = useState(false);

  return (
    <Screen title={t('profile.title')}>
      <AccountCard user={user} />
      <LanguageField />
      <ListCard>
        <ListRow
          icon="compass"
          title={t('profile.editBirth')}
          subtitle={birth ? birthLine(birth) : undefined}
          onPress={go.birthDetails}
        />
        <ListRow icon="edit-3" title={t('profile.notes')} onPress={go.notes} />
        <ListRow
          icon="hard-drive"
          title={t('profile.data')}
          subtitle={t('profile.dataHint')}
          onPress={go.data}
        />
      </ListCard>
      <ListCard>
        {LEGAL_PAGES.map(([page, icon]) => (
          <ListRow
            key={page}
            icon={icon}
            title={t(`legal.${page}.title`)}
            onPress={() => go.legal(page)}
          />
        ))}
      </ListCard>
      <ListCard>
        {user && (
          <ListRow
            icon="log-out"
            title={t('profile.leave')}
            onPress={() => onAskParting('signOut')}
          />
        )}
        <ListRow
          icon="smartphone"
          isDanger
          title={t('data.clear.action')}
          onPress={() => setIsClearing(true)}
        />
        <ListRow
          icon="trash-2"
          isDanger
          title={t(user ? 'profile.deleteAccount' : 'profile.deleteData')}
          onPress={() => onAskParting('delete')}
        />
      </ListCard>
      <Disclaimer />
      {isClearing && <ClearDataDialog onClose={() => setIsClearing(false)} />}
      {parting && (
        <PartingDialog kind={parting} onConfirm={onPart} onClose={() => onAskParting(null)} />
      )}
    </Screen>
  );
};
