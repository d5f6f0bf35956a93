import type { IsoDate } from '@sonaluna/domain';
import { when } from 'mobx';
import { useEffect, useState } from 'react';

import { excessOf, holdsText, joinTexts } from '../../utils/noteText';
import { useDayNote } from './useDayNote';

export const useAddToNote = (date: IsoDate, text: string) => {
  const day = useDayNote(date);
  const [step, setStep] = useState<'opening' | 'choosing' | 'editing'>('opening');
  // The new line is room for an answer.
  const addition = `${text.trim()}\n`;

  useEffect(
    () =>
      when(
        () => day.phase === 'ready',
        () => {
          const both = holdsText(day.text, addition) ? day.text : joinTexts(day.text, addition);
          const mustChoose = both !== day.text && both !== addition && excessOf(both) > 0;
          if (!mustChoose) day.edit(both);
          setStep(mustChoose ? 'choosing' : 'editing');
        },
      ),
    [day, addition],
  );

  const keep = (kept: string) => {
    day.edit(kept);
    setStep('editing');
  };

  return {
    day,
    step,
    keepBoth: () => keep(joinTexts(day.text, addition)),
    keepAddition: () => keep(addition),
  };
};
