import { yupResolver } from '@hookform/resolvers/yup';
import { dreamRequestSchema, type Feeling } from '@sonaluna/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { isAccessRefusal } from '../../../store/mobx/AccountStore';
import { useStores } from '../../../store/StoresContext';
import { isFailure } from '../../http';
import { useDestinations } from '../useDestinations';
import { useFieldError } from '../useFieldError';
import { useOnArrival } from '../useOnArrival';
import { useTask } from '../useTask';

const FORM = dreamRequestSchema.pick(['text', 'feeling']);

export const useDreamForm = () => {
  const { dream, reading, account, cooldown, device } = useStores();
  const go = useDestinations();
  const { text, feeling } = dream.draft;
  const form = useForm({
    resolver: yupResolver(FORM),
    values: { text, feeling: feeling as Feeling },
  });
  const [previewFailure, setPreviewFailure] = useState<unknown>();
  const failure = previewFailure ?? reading.failure;

  const submit = useTask(async (chosen: Feeling) => {
    setPreviewFailure(undefined);
    reading.dismissFailure();
    Keyboard.dismiss();
    // What the phone last knew may be stale, so the server is asked before anyone is turned away.
    if (!account.isPremium || cooldown.isRunning) await account.refresh();
    if (account.hasLapsed) return go.signIn();
    if (!account.isPremium) return go.paywall();
    if (cooldown.isRunning) return go.interpretation();
    return dream.isPreviewed
      ? reading.interpret(chosen)
      : dream.fetchPreview().catch(setPreviewFailure);
  });

  useOnArrival(reading.latest?.interpretation.id, go.interpretation);
  useOnArrival(
    isAccessRefusal(failure) && failure,
    isFailure(failure, 'sign_in_required') ? go.signIn : go.paywall,
  );

  return {
    control: form.control,
    text,
    feeling,
    feelingError: useFieldError(form.formState.errors.feeling),
    preview: dream.preview,
    latest: reading.latest,
    failure: isAccessRefusal(failure) ? null : failure,
    isUnsaved: dream.kept.isUnsaved,
    isPremium: account.isPremium,
    isOnline: device.isOnline,
    isResting: cooldown.isRunning,
    isWaiting: reading.isWaiting,
    isInterrupted: reading.pending !== null && !reading.isUnsaved,
    isBusy: submit.isBusy,
    onWrite: (written: string) => dream.write(written),
    onChooseFeeling: (chosen: Feeling) => dream.chooseFeeling(chosen),
    onToggleWord: (word: string) =>
      void dream.toggleHidden(word).then(setPreviewFailure, setPreviewFailure),
    onSubmit: form.handleSubmit((values) => submit.run(values.feeling)),
    onResume: () => reading.resume(),
    onSave: dream.kept.save,
    onOpenLatest: go.interpretation,
  };
};
