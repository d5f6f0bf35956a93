import type { HouseSystem } from '@sonaluna/domain';

import { useStores } from '../../../store/StoresContext';
import { formatUtcOffset } from '../../birth/utcOffset';
import { useBirthLine } from '../useBirthLine';
import { useDestinations } from '../useDestinations';
import { useTask } from '../useTask';

export const useNatalChart = () => {
  const { profile } = useStores();
  const go = useDestinations();
  const describeBirth = useBirthLine();
  const recast = useTask((system: HouseSystem) => profile.chooseHouseSystem(system));
  if (!profile.current) return null;
  const { profile: birth, chart } = profile.current;

  return {
    birth,
    chart,
    birthLine: describeBirth(birth, formatUtcOffset(chart.utcOffsetMinutes)),
    isPolar: chart.houseSystem !== undefined && chart.houseSystem !== birth.houseSystem,
    isRecasting: recast.isBusy,
    failure: recast.failure,
    onChooseHouseSystem: (system: HouseSystem) => {
      if (system !== birth.houseSystem) void recast.run(system);
    },
    onEditBirth: go.birthDetails,
  };
};

export type NatalChartProps = NonNullable<ReturnType<typeof useNatalChart>>;
