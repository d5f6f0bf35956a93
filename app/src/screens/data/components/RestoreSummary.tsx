import { LIBRARY_MAX_BOOKS } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Notice, type IconName } from '../../../components';
import type { RestoreOffer } from '../../../store/mobx/DataStore';
import { ItemList } from './ItemList';

const item = (isAdded: unknown, icon: IconName, text: string) => (isAdded ? [{ icon, text }] : []);

/** What a backup will add, and what of it stays in the file and why. */
export const RestoreSummary = ({ offer: { plan } }: { offer: RestoreOffer }) => {
  const { t } = useTranslation();
  const { profile, notes, reading, dreamDraft, books, bookDraft } = plan.additions;
  const newNotes = notes.length - plan.joinedNotes;

  const additions = [
    ...item(profile, 'compass', t('data.restore.part.profile')),
    ...item(newNotes, 'edit-3', t('notes.count', { count: newNotes })),
    ...item(plan.joinedNotes, 'copy', t('data.restore.joined', { count: plan.joinedNotes })),
    ...item(reading, 'moon', t('data.restore.part.reading')),
    ...item(dreamDraft, 'feather', t('data.restore.part.dreamDraft')),
    ...item(books.length, 'book', t('data.usage.books', { count: books.length })),
    ...item(bookDraft, 'book-open', t('data.usage.bookDraft')),
  ];
  const omissions = [
    ...(plan.booksWithoutRoom
      ? [t('data.restore.noRoom', { count: plan.booksWithoutRoom, limit: LIBRARY_MAX_BOOKS })]
      : []),
    ...(plan.damaged ? [t('data.restore.damaged', { count: plan.damaged })] : []),
    ...plan.passedOver.map((part) => t(`data.restore.passedOver.${part}`)),
  ];

  if (additions.length + omissions.length === 0)
    return <AppText tone="muted">{t('data.restore.allHere')}</AppText>;
  return (
    <>
      {additions.length > 0 && <ItemList items={additions} tone="primary" />}
      {omissions.length > 0 && <Notice kind="caution" text={omissions.join('\n\n')} />}
    </>
  );
};
