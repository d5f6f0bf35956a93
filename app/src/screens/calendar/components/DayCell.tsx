import type { IsoDate } from '@sonaluna/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components';
import { DayNumber } from '../../../components/transits/DayNumber';
import type { MonthCell } from '../../../helpers/hooks/calendar/useMonthCells';
import { Mark } from './Mark';

type DayCellProps = MonthCell & {
  hasNote: boolean;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
};

const RING = 34;

export const DayCell = memo((props: DayCellProps) => {
  const { date, spoken, hasReturn, phase, weight, hasNote, isToday, isSelected, onSelect } = props;
  const { t } = useTranslation();
  // Without a disc or ring to clear, the marks draw closer to their number.
  const isBare = !hasReturn && !isToday && !isSelected;
  const label = [
    spoken,
    hasNote && t('calendar.marks.note'),
    isToday && t('calendar.today'),
    isSelected && t('calendar.spoken.selected'),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <Touchable style={styles.cell} aria-label={label} onPress={() => onSelect(date)}>
      <View style={styles.face}>
        <DayNumber
          date={date}
          size={hasReturn ? 26 : 30}
          isToday={isToday}
          isSelected={isSelected}
        />
        {hasReturn && (
          <View style={StyleSheet.absoluteFill}>
            <Mark kind="lunarReturn" size={RING} />
          </View>
        )}
        {phase && (
          <View style={isBare ? styles.phaseOfBare : styles.phase}>
            <Mark kind={phase} size={9} />
          </View>
        )}
      </View>
      <View style={[styles.marks, isBare && styles.marksOfBare]}>
        {weight && <Mark kind={weight} />}
        {hasNote && <Mark kind="note" />}
      </View>
    </Touchable>
  );
});

// Plain styles: a month draws 31 of these at once.
const styles = StyleSheet.create({
  cell: { flex: 1, height: 48, alignItems: 'center', gap: 1 },
  face: { width: RING, height: RING, alignItems: 'center', justifyContent: 'center' },
  phase: { position: 'absolute', top: 0, right: -6 },
  phaseOfBare: { position: 'absolute', top: 4, right: -3 },
  marks: { height: 10, flexDirection: 'row', alignItems: 'center', gap: 2 },
  marksOfBare: { marginTop: -6 },
});
