import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Divider, ListCard, ListRow, Sheet } from '../../../components';
import { useStores } from '../../../store/StoresContext';

/** Shows damaged records as they were found, so that the words in them can be copied out. */
export const SetAsideCard = observer(() => {
  const { t } = useTranslation();
  const { setAside } = useStores().data;
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => void setAside.reopen(), [setAside]);

  if (setAside.value.length === 0) return null;
  return (
    <>
      <ListCard>
        <ListRow
          icon="archive"
          title={t('data.setAside.title')}
          subtitle={t('data.setAside.hint')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title={t('data.setAside.title')} onClose={() => setIsOpen(false)}>
          <AppText tone="muted">{t('data.setAside.text')}</AppText>
          {setAside.value.map(({ key, kind, raw }) => (
            <Column key={key} $gap={8}>
              <Divider />
              <AppText variant="overline" tone="muted">
                {t(`data.kind.${kind}`)}
              </AppText>
              <AppText variant="caption" selectable>
                {raw}
              </AppText>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
});
