import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { DayNote } from '../../store/mobx/DayNote';
import { Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon } from '../typography/Icon';

const LOOKS = {
  notSaved: { icon: 'alert-circle', tone: 'danger' },
  tooLong: { icon: 'scissors', tone: 'danger' },
  saving: { icon: 'more-horizontal', tone: 'muted' },
  saved: { icon: 'check', tone: 'saved' },
} as const;

const statusOf = ({ failure, latest, unsaved }: DayNote) => {
  if (failure) return 'notSaved';
  if (latest?.draft) return 'tooLong';
  if (unsaved) return 'saving';
  return latest && 'saved';
};

export const StatusLabel = ({ status }: { status: keyof typeof LOOKS }) => {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[status];
  return (
    <Row $gap={4}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="label" tone={tone}>
        {t(`notes.status.${status}`)}
      </AppText>
    </Row>
  );
};

export const SaveStatus = observer(({ day }: { day: DayNote }) => {
  const status = statusOf(day);
  return status && <StatusLabel status={status} />;
});
