import type { IsoDate, LunarReturn } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Fill, Row, TextLink } from '../../../components';
import { TOUCH_TARGET } from '../../../constants/theme';
import { describeNextReturn } from '../../../helpers/calendar/nextReturn';

type ShortcutsProps = {
  date: IsoDate;
  today: IsoDate;
  nextReturn: LunarReturn | undefined;
  onSelectDate: (date: IsoDate) => void;
};

/** The ways to the next lunar return and back to today. */
export const Shortcuts = ({ date, today, nextReturn, onSelectDate }: ShortcutsProps) => {
  const { t } = useTranslation();
  return (
    <Strip>
      <Fill>
        {nextReturn && (
          <TextLink
            icon="moon"
            tone="gold"
            label={describeNextReturn(t, nextReturn, today)}
            onPress={() => onSelectDate(nextReturn.date)}
          />
        )}
      </Fill>
      {date !== today && (
        <TextLink
          icon="corner-up-left"
          label={t('calendar.today')}
          onPress={() => onSelectDate(today)}
        />
      )}
    </Strip>
  );
};

// As tall when empty, so that the grid never moves under a finger.
const Strip = styled(Row)`
  min-height: ${TOUCH_TARGET}px;
  margin: -4px 4px -14px;
`;
