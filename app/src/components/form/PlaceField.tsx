import { PLACE_QUERY_MAX_CHARACTERS, type Place } from '@sonaluna/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { styled } from 'styled-components/native';

import { splitPlaceName, toBirthplace, type Birthplace } from '../../helpers/birth/birthForm';
import { usePlaceSearch } from '../../helpers/hooks/birth/usePlaceSearch';
import { IconButton } from '../buttons/IconButton';
import { Spinner } from '../feedback/Spinner';
import { Column, Row } from '../layouts/Boxes';
import { Icon } from '../typography/Icon';
import { BareInput } from './BareInput';
import { FieldBox, FieldFrame } from './FieldFrame';
import { PlaceResults } from './PlaceResults';

type PlaceFieldProps = {
  value: Birthplace | null | undefined;
  /** Gets null once the text no longer names the chosen place. */
  onChange: (place: Birthplace | null) => void;
  /** Asks to be scrolled to the top, so that the results clear the keyboard. */
  onNeedRoom: (top: number) => void;
  error?: string;
};

export const PlaceField = ({ value, onChange, onNeedRoom, error }: PlaceFieldProps) => {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const search = usePlaceSearch(typed);
  const chosen = value && splitPlaceName(value.placeName);
  const text = chosen?.town ?? typed;

  const handleType = (next: string) => {
    setTyped(next);
    if (value) onChange(null);
  };
  const handleClear = () => {
    handleType('');
    input.current?.focus();
  };
  const handleChoose = (place: Place) => {
    Keyboard.dismiss();
    setTyped('');
    onChange(toBirthplace(place));
  };

  return (
    <Column $gap={8} onLayout={({ nativeEvent }) => typed && onNeedRoom(nativeEvent.layout.y)}>
      <FieldFrame label={t('birth.place.label')} hint={chosen?.area} error={error}>
        <FieldBox $isFocused={isFocused} $hasError={Boolean(error)}>
          <Line $gap={0}>
            <Icon name={value ? 'map-pin' : 'search'} tone="primary" />
            <Input
              ref={input}
              aria-label={t('birth.place.label')}
              placeholder={t('birth.place.placeholder')}
              value={text}
              onChangeText={handleType}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              maxLength={PLACE_QUERY_MAX_CHARACTERS}
              enterKeyHint="search"
              autoComplete="off"
              autoCorrect={false}
            />
            {search.isSearching && <Spinner />}
            {text ? (
              <IconButton
                icon="x"
                size={18}
                tone="muted"
                label={t('birth.place.clear')}
                onPress={handleClear}
              />
            ) : null}
          </Line>
        </FieldBox>
      </FieldFrame>
      <PlaceResults {...search} onChoose={handleChoose} />
    </Column>
  );
};

const Line = styled(Row)`
  padding: 0 2px 0 16px;
`;

const Input = styled(BareInput)`
  flex: 1;
  min-width: 0;
  padding: 14px 0 14px 10px;
`;
