import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Disclaimer,
  FailureNotice,
  Heading,
  NotSavedNotice,
  OfflineNotice,
  Screen,
  WaitingCard,
} from '../../components';
import { Prose } from '../../components/typography/Prose';
import { useChapter } from '../../helpers/hooks/book/useChapter';
import type { RouteProps } from '../../navigation/types';

export const ChapterScreen = observer(({ route }: RouteProps<'Chapter'>) => {
  const { t } = useTranslation();
  const props = useChapter(route.params);
  const { chapter, hasNext, canOpenNext } = props;

  return (
    <Screen title={t('book.chapter', { index: route.params.index })}>
      {chapter ? (
        <>
          {props.isUnsaved && <NotSavedNotice onRetry={props.onSave} />}
          <Card $gap={6}>
            <AppText variant="overline" tone="primary">
              {t(`book.themes.${chapter.theme}`)}
            </AppText>
            <Heading variant="hero">{chapter.title}</Heading>
            <Prose markdown={chapter.body} />
          </Card>
          {hasNext && !canOpenNext && <OfflineNotice />}
          {hasNext && (
            <Button
              kind="secondary"
              label={t('book.next')}
              isDisabled={!canOpenNext}
              onPress={props.onNext}
            />
          )}
        </>
      ) : (
        <Unwritten {...props} />
      )}
      <Disclaimer />
    </Screen>
  );
});

const Unwritten = ({ isWriting, isOnline, failure, onWrite }: ReturnType<typeof useChapter>) => {
  const { t } = useTranslation();
  if (isWriting) return <WaitingCard title={t('book.waiting')} text={t('book.waitingHint')} />;
  return (
    <>
      {isOnline ? <FailureNotice failure={failure} /> : <OfflineNotice />}
      <Button icon="feather" label={t('common.retry')} isDisabled={!isOnline} onPress={onWrite} />
    </>
  );
};
