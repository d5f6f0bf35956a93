import { CODE_DIGITS, CODE_LIFETIME_MS, MINUTE_MS } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  FailureNotice,
  Fill,
  Icon,
  Medallion,
  OfflineNotice,
  Row,
  Screen,
  TextField,
} from '../../components';
import type { useSignIn } from '../../helpers/hooks/account/useSignIn';

type SignInViewProps = ReturnType<typeof useSignIn> & { purpose: 'signIn' | 'verifyEmail' };

const CODE_FIGURES = { digits: CODE_DIGITS, minutes: CODE_LIFETIME_MS / MINUTE_MS };

export const SignInView = ({ purpose, sentTo, isOnline, ...props }: SignInViewProps) => {
  const { t } = useTranslation();
  const handleSubmit = () => void (sentTo ? props.onCheck() : props.onSend());

  return (
    <Screen title={t(`account.${purpose}.title`)}>
      <Card>
        <Row $gap={14}>
          <Medallion size={48}>
            <Icon name={sentTo ? 'inbox' : 'mail'} tone="primary" />
          </Medallion>
          <Fill>
            <AppText>
              {sentTo
                ? t('account.codeSent', { email: sentTo, ...CODE_FIGURES })
                : t(`account.${purpose}.intro`)}
            </AppText>
          </Fill>
        </Row>
      </Card>
      {sentTo ? (
        <TextField
          key="code"
          name="code"
          control={props.codeControl}
          label={t('account.code')}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={handleSubmit}
        />
      ) : (
        <TextField
          key="email"
          name="email"
          control={props.emailControl}
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={handleSubmit}
        />
      )}
      {isOnline ? <FailureNotice failure={props.failure} /> : <OfflineNotice />}
      <Button
        label={t(sentTo ? 'account.confirm' : 'account.sendCode')}
        isBusy={props.isBusy}
        isDisabled={!isOnline}
        onPress={handleSubmit}
      />
      {sentTo ? (
        <Column>
          <Button
            kind="quiet"
            label={t('account.resend')}
            isDisabled={!isOnline}
            onPress={props.onResend}
          />
          <Button kind="quiet" label={t('account.changeAddress')} onPress={props.onChangeAddress} />
        </Column>
      ) : null}
    </Screen>
  );
};
