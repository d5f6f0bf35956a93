import { countCharacters, NOTE_MAX_CHARACTERS } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { useLocale } from '../../helpers/hooks/useLocale';
import type { DayNote } from '../../store/mobx/DayNote';
import { useStores } from '../../store/StoresContext';
import { BareInput } from '../form/BareInput';
import { Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { SaveStatus } from './SaveStatus';

export type NoteFieldLook = {
  /** Tall, and on the page instead of inside a card. */
  isPage?: boolean;
  /** Opens the keyboard with the caret after the text. */
  isFocusedAtEnd?: boolean;
};

type NoteFieldProps = NoteFieldLook & { day: DayNote; onChangeText: (text: string) => void };

const COUNTER_FROM = 0.8 * NOTE_MAX_CHARACTERS;

export const NoteField = observer(
  ({ day, onChangeText, isPage = false, isFocusedAtEnd = false }: NoteFieldProps) => {
    const { t } = useTranslation();
    const { notes } = useStores();
    const { dates } = useLocale();
    const [isFocused, setIsFocused] = useState(false);
    const [caret, setCaret] = useState(isFocusedAtEnd ? day.text.length : undefined);
    const length = countCharacters(day.text);

    // No maxLength: it would cut a long paste without a word.
    return (
      <Box $isFocused={isFocused} $isPage={isPage}>
        <Header $isSpread>
          <AppText variant="caption" tone="muted">
            {t('notes.editor.label')}
          </AppText>
          <SaveStatus day={day} />
        </Header>
        <Input
          multiline
          aria-label={t('notes.editor.labelFor', { date: dates.full(day.date) })}
          value={day.text}
          readOnly={day.phase !== 'ready'}
          autoFocus={isFocusedAtEnd}
          selection={caret === undefined ? undefined : { start: caret, end: caret }}
          onChangeText={onChangeText}
          onFocus={() => {
            setIsFocused(true);
            setCaret(undefined);
          }}
          onBlur={() => {
            setIsFocused(false);
            void notes.leave(day.date);
          }}
          placeholder={day.phase === 'ready' ? t('notes.editor.placeholder') : undefined}
          variant={isPage ? 'reading' : 'body'}
          $isPage={isPage}
        />
        {length >= COUNTER_FROM && (
          <Counter variant="caption" tone={length > NOTE_MAX_CHARACTERS ? 'danger' : 'muted'}>
            {t('common.counter', { used: length, max: NOTE_MAX_CHARACTERS })}
          </Counter>
        )}
      </Box>
    );
  },
);

const Box = styled.View<{ $isFocused: boolean; $isPage: boolean }>`
  border-radius: ${RADIUS.field}px;
  border-width: 1px;
  border-color: ${({ theme, $isFocused }) => theme.colors[$isFocused ? 'primary' : 'rule']};
  background-color: ${({ theme, $isPage }) => theme.colors[$isPage ? 'card' : 'field']};
`;

const Header = styled(Row)`
  padding: 10px 14px 0;
`;

const Input = styled(BareInput)<{ $isPage: boolean }>`
  min-height: ${({ $isPage }) => ($isPage ? 200 : TOUCH_TARGET)}px;
  padding: 6px 14px 12px;
`;

const Counter = styled(AppText)`
  margin: 0 14px 10px;
  text-align: right;
`;
