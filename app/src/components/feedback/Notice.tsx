import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { RADIUS, type Tone } from '../../constants/theme';
import { useFailureText } from '../../helpers/hooks/useFailureText';
import { TextLink } from '../buttons/TextLink';
import { Fill, Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon, type IconName } from '../typography/Icon';

const KINDS = {
  info: { fill: 'primaryTint', tone: 'primary', icon: 'info' },
  caution: { fill: 'goldTint', tone: 'gold', icon: 'alert-circle' },
  error: { fill: 'dangerTint', tone: 'danger', icon: 'alert-circle' },
} as const;

type NoticeProps = {
  text: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
};

export const Notice = ({ text, kind = 'info', icon, action }: NoticeProps) => (
  <Box $gap={10} $isTop $fill={KINDS[kind].fill} $hasAction={Boolean(action)}>
    <Icon name={icon ?? KINDS[kind].icon} size={18} tone={KINDS[kind].tone} />
    <Fill>
      <AppText variant="caption" role={kind === 'error' ? 'alert' : undefined} aria-live="polite">
        {text}
      </AppText>
      {action && <TextLink {...action} />}
    </Fill>
  </Box>
);

type FailureNoticeProps = { failure: unknown; onRetry?: () => unknown };

/** Says in the user's language what went wrong; draws nothing when nothing did. */
export const FailureNotice = ({ failure, onRetry }: FailureNoticeProps) => {
  const { t } = useTranslation();
  const describe = useFailureText();
  if (!failure) return null;
  return (
    <Notice
      kind="error"
      text={describe(failure)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
};

export const NotSavedNotice = ({ onRetry }: { onRetry: () => unknown }) => {
  const { t } = useTranslation();
  return (
    <Notice
      kind="error"
      text={t('common.notSaved')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};

export const OfflineNotice = () => {
  const { t } = useTranslation();
  return <Notice kind="caution" icon="wifi-off" text={t('common.needsConnection')} />;
};

const Box = styled(Row)<{ $fill: Tone; $hasAction: boolean }>`
  padding: 14px 14px ${({ $hasAction }) => ($hasAction ? 2 : 14)}px;
  border-radius: ${RADIUS.field}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
