import { styled } from 'styled-components/native';

import { RADIUS, TOUCH_TARGET } from '../../../constants/theme';
import { Touchable } from '../../buttons/Touchable';
import { AppText } from '../../typography/AppText';

type SegmentsProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const Segments = <Value extends string>({
  options,
  value: chosen,
  onChange,
}: SegmentsProps<Value>) => (
  <Track role="tablist">
    {options.map(({ value, label }) => (
      <Segment
        key={value}
        role="tab"
        aria-selected={value === chosen}
        $isChosen={value === chosen}
        onPress={() => onChange(value)}
      >
        <AppText variant="label" tone={value === chosen ? 'primary' : 'muted'} isCentered>
          {label}
        </AppText>
      </Segment>
    ))}
  </Track>
);

const Track = styled.View`
  flex-direction: row;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.rule};
`;

// The border insets the pill while the whole height of the track stays tappable.
const Segment = styled(Touchable)<{ $isChosen: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  justify-content: center;
  min-height: ${TOUCH_TARGET}px;
  padding: 0 8px;
  border-radius: ${RADIUS.pill}px;
  border-width: 3px;
  border-color: ${({ theme }) => theme.colors.rule};
  background-color: ${({ theme, $isChosen }) => theme.colors[$isChosen ? 'card' : 'rule']};
`;
