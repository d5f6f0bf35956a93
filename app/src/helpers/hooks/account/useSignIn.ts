import { yupResolver } from '@hookform/resolvers/yup';
import { codeCheckSchema } from '@sonaluna/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';
import { useTask } from '../useTask';
import { useAccessFlow } from './useAccessFlow';

const EMAIL_STEP = codeCheckSchema.pick(['email']);
const CODE_STEP = codeCheckSchema.pick(['code']);

export const useSignIn = (chapter: number | undefined) => {
  const { t } = useTranslation();
  const { account, device, ui } = useStores();
  const { finishStep } = useAccessFlow();
  const [sentTo, setSentTo] = useState('');
  const emailForm = useForm({
    resolver: yupResolver(EMAIL_STEP),
    defaultValues: { email: account.user?.email ?? '' },
  });
  const codeForm = useForm({ resolver: yupResolver(CODE_STEP), defaultValues: { code: '' } });
  const task = useTask((step: () => Promise<void> | void) => step());

  const sendCode = async (email: string) => {
    await account.sendCode(email);
    codeForm.reset();
    setSentTo(email);
  };

  return {
    sentTo,
    emailControl: emailForm.control,
    codeControl: codeForm.control,
    isOnline: device.isOnline,
    isBusy: task.isBusy,
    failure: task.failure,
    onSend: emailForm.handleSubmit(({ email }) => task.run(() => sendCode(email))),
    onCheck: codeForm.handleSubmit(({ code }) =>
      task.run(() => account.signIn(sentTo, code).then(() => finishStep(chapter))),
    ),
    onResend: () => task.run(() => sendCode(sentTo).then(() => ui.toast(t('account.resent')))),
    onChangeAddress: () => task.run(() => setSentTo('')),
  };
};
