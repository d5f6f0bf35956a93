import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Dialog, Fill, IconButton, Row, Touchable } from '../../../components';
import { RADIUS, TOUCH_TARGET } from '../../../constants/theme';
import {
  addMonths,
  firstDateOf,
  MONTHS_IN_YEAR,
  nearestCovered,
  yearOf,
  type IsoMonth,
} from '../../../helpers/calendar/months';
import { useAnnouncement } from '../../../helpers/hooks/useAnnouncement';
import { useLocale } from '../../../helpers/hooks/useLocale';

type MonthPickerProps = {
  month: IsoMonth;
  onSelect: (month: IsoMonth) => void;
  onClose: () => void;
};

const STEPS = {
  decadeBack: { years: -10, icon: 'chevrons-left' },
  yearBack: { years: -1, icon: 'chevron-left' },
  yearOn: { years: 1, icon: 'chevron-right' },
  decadeOn: { years: 10, icon: 'chevrons-right' },
} as const;

const BACK = ['decadeBack', 'yearBack'] as const;
const ON = ['yearOn', 'decadeOn'] as const;

export const MonthPicker = ({ month, onSelect, onClose }: MonthPickerProps) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const [year, setYear] = useState(yearOf(month));
  useAnnouncement(year);
  const january = `${year}-01`;
  const months = Array.from({ length: MONTHS_IN_YEAR }, (_, index) => addMonths(january, index));

  const renderStep = (step: keyof typeof STEPS) => {
    const target = yearOf(nearestCovered(addMonths(january, STEPS[step].years * MONTHS_IN_YEAR)));
    return (
      <IconButton
        key={step}
        icon={STEPS[step].icon}
        tone="primary"
        label={t(`calendar.picker.${step}`)}
        isDisabled={target === year}
        onPress={() => setYear(target)}
      />
    );
  };

  return (
    <Dialog title={t('calendar.picker.title')} onClose={onClose}>
      <Row $gap={0}>
        {BACK.map(renderStep)}
        <Fill>
          <AppText variant="button" isCentered aria-live="polite" maxFontSizeMultiplier={1.4}>
            {year}
          </AppText>
        </Fill>
        {ON.map(renderStep)}
      </Row>
      <Row $wraps>
        {months.map((one) => (
          <Choice
            key={one}
            $isChosen={one === month}
            accessibilityHint={dates.month(firstDateOf(one))}
            onPress={() => {
              onSelect(one);
              onClose();
            }}
          >
            <AppText variant="strong" tone={one === month ? 'onPrimary' : 'text'}>
              {dates.monthShort(firstDateOf(one))}
            </AppText>
          </Choice>
        ))}
      </Row>
    </Dialog>
  );
};

const Choice = styled(Touchable)<{ $isChosen: boolean }>`
  flex-grow: 1;
  flex-basis: 30%;
  align-items: center;
  justify-content: center;
  min-height: ${TOUCH_TARGET}px;
  border-radius: ${RADIUS.pill}px;
  border-width: 1px;
  border-color: ${({ theme, $isChosen }) => theme.colors[$isChosen ? 'primary' : 'rule']};
  background-color: ${({ theme, $isChosen }) => theme.colors[$isChosen ? 'primary' : 'field']};
`;
