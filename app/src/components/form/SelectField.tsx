import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { styled, useTheme } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';
import { Touchable } from '../buttons/Touchable';
import { Dialog } from '../feedback/Dialog';
import { Divided, Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon, type IconName } from '../typography/Icon';
import { FIELD_HEIGHT, FieldBox, FieldFrame } from './FieldFrame';
import { RadioRow } from './RadioRow';

type Option<Value> = { value: Value; label: string };

type SelectFieldProps<Value> = {
  label: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  error?: string;
};

export const SelectField = <Value extends string>({
  label,
  icon,
  options,
  value,
  onChange,
  placeholder = '',
  error,
}: SelectFieldProps<Value>) => {
  const dropdown = useRef<IDropdownRef>(null);
  // VoiceOver sees the dropdown's whole list as one element, so its tap opens a dialog instead.
  const [isSpokenListOpen, setIsSpokenListOpen] = useState(false);
  const { colors, type } = useTheme();
  const chosen = options.find((option) => option.value === value);
  const textStyle = { ...type.input, marginLeft: 10 };

  const handleOpen = () => {
    Keyboard.dismiss();
    dropdown.current?.open();
  };

  const handleChoose = (option: Option<Value>) => {
    setIsSpokenListOpen(false);
    onChange(option.value);
  };

  return (
    <FieldFrame label={label} error={error}>
      <FieldBox $hasError={Boolean(error)}>
        {/* The dropdown has no role, so a real button lies over it and opens it. */}
        <Dropdown
          ref={dropdown}
          data={options}
          value={value}
          labelField="label"
          valueField="value"
          mode="modal"
          autoScroll={false}
          placeholder={placeholder}
          onChange={handleChoose}
          renderLeftIcon={() => <Icon name={icon} tone="primary" />}
          renderRightIcon={() => <Icon name="chevron-down" tone="muted" />}
          renderItem={(option: Option<Value>, isSelected) => (
            <Item $isSpread accessible role="radio" aria-checked={Boolean(isSelected)}>
              <AppText variant="input">{option.label}</AppText>
              {isSelected && <Icon name="check" tone="primary" />}
            </Item>
          )}
          flatListProps={{ accessibilityLabel: label }}
          selectedTextProps={{ 'aria-hidden': true }}
          style={{ minHeight: FIELD_HEIGHT - 3, paddingHorizontal: 16 }}
          selectedTextStyle={[textStyle, { color: colors.text }]}
          placeholderStyle={[textStyle, { color: colors.muted }]}
          containerStyle={{
            backgroundColor: colors.raised,
            borderRadius: RADIUS.field,
            borderWidth: 0,
            overflow: 'hidden',
            width: 280,
          }}
          activeColor={colors.primaryTint}
          backgroundColor={colors.scrim}
        />
        <Cover
          aria-label={`${label}: ${chosen?.label ?? placeholder}`}
          onPress={handleOpen}
          onAccessibilityTap={() => setIsSpokenListOpen(true)}
        />
      </FieldBox>
      {isSpokenListOpen && (
        <Dialog title={label} onClose={() => setIsSpokenListOpen(false)}>
          <Divided>
            {options.map((option) => (
              <RadioRow
                key={option.value}
                title={option.label}
                isChosen={option === chosen}
                onPress={() => handleChoose(option)}
              />
            ))}
          </Divided>
        </Dialog>
      )}
    </FieldFrame>
  );
};

const Item = styled(Row)`
  min-height: 52px;
  padding: 8px 20px;
`;

const Cover = styled(Touchable)`
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: ${RADIUS.field}px;
`;
