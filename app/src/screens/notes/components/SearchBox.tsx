import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { BareInput, Icon, IconButton, Row } from '../../../components';
import { GUTTER, RADIUS, TOUCH_TARGET } from '../../../constants/theme';

type SearchBoxProps = {
  query: string;
  onChange: (query: string) => void;
  onWriteToday: () => void;
};

export const SearchBox = ({ query, onChange, onWriteToday }: SearchBoxProps) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Bar $gap={10}>
      <Box $isFocused={isFocused}>
        <Icon name="search" size={18} tone="muted" />
        <Input
          aria-label={t('notes.search')}
          placeholder={t('notes.search')}
          value={query}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {query ? (
          <IconButton
            icon="x"
            size={18}
            tone="muted"
            label={t('notes.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : null}
      </Box>
      <IconButton
        icon="edit-3"
        size={18}
        tone="onPrimary"
        fill="primary"
        label={t('notes.writeToday')}
        onPress={onWriteToday}
      />
    </Bar>
  );
};

const Bar = styled(Row)`
  margin: 4px ${GUTTER}px 10px;
`;

const Box = styled(Row)<{ $isFocused: boolean }>`
  flex: 1;
  padding-left: 14px;
  border-radius: ${RADIUS.pill}px;
  border-width: 1.5px;
  border-color: ${({ theme, $isFocused }) => theme.colors[$isFocused ? 'primary' : 'rule']};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Input = styled(BareInput)`
  flex: 1;
  min-width: 0;
  min-height: ${TOUCH_TARGET}px;
  padding: 0;
`;
