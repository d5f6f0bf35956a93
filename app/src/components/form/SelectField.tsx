import { useRef } from 'react';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { styled, useTheme } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon, type IconName } from '../typography/Icon';
import { FIELD_HEIGHT, FieldBox, FieldFrame } from './FieldFrame';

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
  const { colors, type } = useTheme();
  const chosen = options.find((option) => option.value === value);
  const textStyle = { ...type.input, marginLeft: 10 };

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
          onChange={(option: Option<Value>) => onChange(option.value)}
          renderLeftIcon={() => <Icon name={icon} tone="primary" />}
          renderRightIcon={() => <Icon name="chevron-down" tone="muted" />}
          renderItem={(option: Option<Value>, isSelected) => (
            <Item $isSpread accessible role="radio" aria-checked={Boolean(isSelected)}>
              <AppText variant="input">{option.label}</AppText>
              {isSelected && <Icon name="check" tone="primary" />}
            </Item>
          )}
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
          onPress={() => dropdown.current?.open()}
        />
      </FieldBox>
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
