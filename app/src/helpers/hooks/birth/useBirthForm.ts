import { yupResolver } from '@hookform/resolvers/yup';
import type { BirthDetails, TimeAmbiguity, TimeChoice } from '@sonaluna/domain';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStores } from '../../../store/StoresContext';
import { RequestFailure } from '../../http';
import { isSameBirth } from '../../utils/sameBirth';
import { useTask } from '../useTask';
import {
  BIRTH_FORM,
  FORM_FIELDS,
  offsetTextOf,
  toBirth,
  toValues,
  type BirthValues,
} from '../../birth/birthForm';
import { useLeaveQuestion } from './useLeaveQuestion';
import { formatUtcOffset } from '../../birth/utcOffset';

export type ClockQuestion = TimeAmbiguity & { birth: BirthDetails };

export const useBirthForm = () => {
  const { profile, reading, device, ui } = useStores();
  const { t } = useTranslation();
  const [saved] = useState(profile.birth);
  const [clockQuestion, setClockQuestion] = useState<ClockQuestion | null>(null);
  const { control, watch, setValue, setError, handleSubmit } = useForm<BirthValues, unknown>({
    resolver: yupResolver(BIRTH_FORM),
    context: { today: device.today },
    defaultValues: toValues(saved),
  });

  const draft = toBirth(watch(), saved);
  const { birthDate, birthTime, timeUnknown, lat, lon, tz } = draft;
  const isSavedMoment =
    saved !== null && isSameBirth(saved, { ...draft, utcOffsetMinutes: saved.utcOffsetMinutes });
  const leave = useLeaveQuestion(saved !== null && !isSameBirth(saved, draft));

  // A corrected offset belongs to one date, time and place.
  useEffect(
    () => setValue('utcOffset', isSavedMoment ? offsetTextOf(saved) : '', { shouldValidate: true }),
    [setValue, saved, isSavedMoment, birthDate, birthTime, timeUnknown, lat, lon, tz],
  );

  const showRefusal = (failure: unknown, birth: BirthDetails) => {
    if (!(failure instanceof RequestFailure)) throw failure;
    const { reason, choices, fields = [] } = failure.details;
    if (reason && choices) return setClockQuestion({ reason, choices, birth });
    fields
      .flatMap((field) => FORM_FIELDS[field] ?? [])
      .forEach((name) => setError(name, { message: 'invalid' }));
    throw failure;
  };

  const save = useTask((birth: BirthDetails) =>
    profile.saveBirth(birth).then(
      // On a first run the new chart itself opens the tabs.
      () => saved && leave(),
      (failure: unknown) => showRefusal(failure, birth),
    ),
  );

  const confirmEdit = () =>
    ui.confirm({
      title: t('birth.replace.title'),
      message: [t('birth.replace.message'), reading.pending && t('dreams.atStake')]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('birth.replace.confirm'),
    });

  const chartOffset = profile.current?.chart.utcOffsetMinutes;
  const isZoneOffset = isSavedMoment && saved.utcOffsetMinutes === undefined;

  return {
    control,
    today: device.today,
    isEditing: saved !== null,
    isTimeUnknown: timeUnknown,
    isOnline: device.isOnline,
    isBusy: save.isBusy,
    failure: save.failure,
    /** What the zone's rule gave, while the form still shows the moment that it was given for. */
    zoneOffset:
      isZoneOffset && chartOffset !== undefined ? formatUtcOffset(chartOffset) : undefined,
    clockQuestion,
    onMarkUnknown: (isUnknown: boolean) => setValue('timeUnknown', isUnknown),
    onSubmit: handleSubmit(async (values) => {
      Keyboard.dismiss();
      const birth = toBirth(values, saved);
      if (!saved || isSameBirth(saved, birth) || (await confirmEdit())) await save.run(birth);
    }),
    onAnswerClock: (choice: TimeChoice | null) => {
      setClockQuestion(null);
      if (!choice || !clockQuestion) return;
      setValue('utcOffset', formatUtcOffset(choice.utcOffsetMinutes));
      void save.run({ ...clockQuestion.birth, utcOffsetMinutes: choice.utcOffsetMinutes });
    },
  };
};
