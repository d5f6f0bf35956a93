import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { RADIUS, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../helpers/hooks/useAnnouncement';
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
  /** It answers what the person did, so a screen reader says it at once. Every error does. */
  isNews?: boolean;
  action?: { label: string; onPress: () => unknown };
  /** In place of `action`. */
  onRetry?: () => unknown;
};

export const Notice = ({
  text,
  kind = 'info',
  icon,
  isNews = kind === 'error',
  action,
  onRetry,
}: NoticeProps) => {
  const { t } = useTranslation();
  const link = onRetry ? { label: t('common.retry'), onPress: onRetry } : action;
  useAnnouncement(isNews && text);

  return (
    <Box $gap={10} $isTop $fill={KINDS[kind].fill} $hasAction={Boolean(link)}>
      <Icon name={icon ?? KINDS[kind].icon} size={18} tone={KINDS[kind].tone} />
      <Fill>
        <AppText variant="caption" role={kind === 'error' ? 'alert' : undefined} aria-live="polite">
          {text}
        </AppText>
        {link && <TextLink {...link} />}
      </Fill>
    </Box>
  );
};

type FailureNoticeProps = { failure: unknown; onRetry?: () => unknown };

/** Says in the user's language what went wrong; draws nothing when nothing did. */
export const FailureNotice = ({ failure, onRetry }: FailureNoticeProps) => {
  const describe = useFailureText();
  return failure ? <Notice kind="error" text={describe(failure)} onRetry={onRetry} /> : null;
};

export const NotSavedNotice = ({ onRetry }: { onRetry: () => unknown }) => {
  const { t } = useTranslation();
  return <Notice kind="error" text={t('common.notSaved')} onRetry={onRetry} />;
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
