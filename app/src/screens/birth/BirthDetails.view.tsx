import { EARLIEST_DATE } from '@sonaluna/domain';
import { useEffect, useRef } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import {
  AppText,
  Button,
  Checkbox,
  Column,
  FailureNotice,
  FieldFrame,
  Footnote,
  Notice,
  OfflineNotice,
  Screen,
  type ScrollerRef,
} from '../../components';
import { DateTimeField } from '../../components/form/DateTimeField';
import { PlaceField } from '../../components/form/PlaceField';
import type { useBirthForm } from '../../helpers/hooks/birth/useBirthForm';
import { useFieldError } from '../../helpers/hooks/useFieldError';
import { ClockDialog } from './components/ClockDialog';
import { OffsetField } from './components/OffsetField';
import { PlaceCredit } from './components/PlaceCredit';

export const BirthDetailsView = ({
  control,
  isEditing,
  isOnline,
  ...props
}: ReturnType<typeof useBirthForm>) => {
  const { t } = useTranslation();
  const scroller = useRef<ScrollerRef>(null);
  const place = useController({ control, name: 'place' });
  const { errors, submitCount } = useFormState({ control });
  const hasErrorAtTop = Boolean(errors.birthDate ?? errors.birthTime);

  // On a small phone the button is a screen away from the first fields.
  useEffect(() => {
    if (hasErrorAtTop) scroller.current?.scrollTo({ y: 0 });
  }, [hasErrorAtTop, submitCount]);

  return (
    <Screen title={t('birth.title')} hasBack={isEditing} scrollRef={scroller}>
      {!isEditing && (
        <Intro variant="reading" tone="muted">
          {t('birth.intro')}
        </Intro>
      )}
      <DateTimeField
        control={control}
        name="birthDate"
        mode="date"
        label={t('birth.date.label')}
        placeholder={t('birth.date.placeholder')}
        opensAt="1990-06-15"
        range={{ earliest: EARLIEST_DATE, latest: props.today }}
      />
      <Column $gap={4}>
        {props.isTimeUnknown ? (
          <FieldFrame label={t('birth.time.label')}>
            <Notice icon="sun" text={t('birth.time.noon')} />
          </FieldFrame>
        ) : (
          <DateTimeField
            control={control}
            name="birthTime"
            mode="time"
            label={t('birth.time.label')}
            placeholder={t('birth.time.placeholder')}
            hint={t('birth.time.hint')}
            opensAt="12:00"
          />
        )}
        <Checkbox
          label={t('birth.time.unknown')}
          isChecked={props.isTimeUnknown}
          onChange={props.onMarkUnknown}
        />
      </Column>
      <PlaceField
        value={place.field.value}
        error={useFieldError(place.fieldState.error)}
        onChange={place.field.onChange}
        onNeedRoom={(y) => scroller.current?.scrollTo({ y })}
      />
      <OffsetField control={control} zoneOffset={props.zoneOffset} />
      <Foot $gap={14}>
        <Footnote icon="shield" text={t('birth.privacy')} />
        {isOnline ? <FailureNotice failure={props.failure} /> : <OfflineNotice />}
        <Button
          icon={isEditing ? 'check' : 'compass'}
          label={t(isEditing ? 'birth.save' : 'birth.cast')}
          isBusy={props.isBusy}
          isDisabled={!isOnline}
          onPress={props.onSubmit}
        />
      </Foot>
      <PlaceCredit />
      {props.clockQuestion && (
        <ClockDialog {...props.clockQuestion} onAnswer={props.onAnswerClock} />
      )}
    </Screen>
  );
};

const Intro = styled(AppText)`
  margin: -4px 4px 4px;
`;

const Foot = styled(Column)`
  margin-top: auto;
`;
