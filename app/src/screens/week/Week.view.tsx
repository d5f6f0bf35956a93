import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import {
  Button,
  EmptyState,
  FailureNotice,
  Loading,
  Notice,
  Page,
  ScreenHeader,
  Scroller,
} from '../../components';
import { GUTTER } from '../../constants/theme';
import { useDestinations } from '../../helpers/hooks/useDestinations';
import { useFailureText } from '../../helpers/hooks/useFailureText';
import type { useWeek } from '../../helpers/hooks/week/useWeek';
import { WeekPager } from './components/WeekPager';

type WeekViewProps = ReturnType<typeof useWeek>;

export const WeekView = (props: WeekViewProps) => {
  const { t } = useTranslation();
  const { days } = props;

  return (
    <Page>
      <ScreenHeader title={t('tabs.week')} isInTabs />
      {days && !props.isCurrent && <Outdated {...props} />}
      {days ? <WeekPager key={days[0]?.date} {...props} days={days} /> : <NoWeek {...props} />}
    </Page>
  );
};

const Outdated = ({ isCutOff, isOnline, failure, onRetry }: WeekViewProps) => {
  const { t } = useTranslation();
  if (!isCutOff && !failure) return null;
  return (
    <Inset>
      {isCutOff ? (
        <Notice
          kind="caution"
          icon="wifi-off"
          text={t('week.outdated')}
          onRetry={isOnline ? onRetry : undefined}
        />
      ) : (
        <FailureNotice failure={failure} onRetry={onRetry} />
      )}
    </Inset>
  );
};

const NoWeek = ({ isCutOff, isOnline, failure, onRetry }: WeekViewProps) => {
  const { t } = useTranslation();
  const describe = useFailureText();
  const go = useDestinations();
  if (!isCutOff && !failure) return <Loading />;
  return (
    <Scroller isInTabs>
      <EmptyState
        icon={isCutOff ? 'wifi-off' : 'cloud'}
        title={t(isCutOff ? 'week.connect' : 'week.failed')}
        text={isOnline ? describe(failure) : t('week.connectHint')}
        action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
      />
      <Button
        kind="quiet"
        icon="edit-3"
        label={t('calendar.allNotes')}
        onPress={() => go.notes()}
      />
    </Scroller>
  );
};

const Inset = styled.View`
  margin: 4px ${GUTTER}px;
`;
