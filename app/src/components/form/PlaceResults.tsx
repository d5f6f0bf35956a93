import type { Place } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { areaOf } from '../../helpers/birth/birthForm';
import type { usePlaceSearch } from '../../helpers/hooks/birth/usePlaceSearch';
import { ListRow } from '../buttons/ListRow';
import { Notice } from '../feedback/Notice';
import { ListCard } from '../layouts/Boxes';

type PlaceResultsProps = ReturnType<typeof usePlaceSearch> & { onChoose: (place: Place) => void };

export const PlaceResults = ({ places, isUnavailable, retry, onChoose }: PlaceResultsProps) => {
  const { t } = useTranslation();

  if (isUnavailable) {
    return (
      <Notice
        kind="caution"
        icon="cloud-off"
        text={t('birth.place.unavailable')}
        isNews
        onRetry={retry}
      />
    );
  }
  if (!places) return null;
  if (places.length === 0) return <Notice isNews icon="map" text={t('birth.place.nothing')} />;

  return (
    <ListCard>
      {places.map((place) => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lon}`}
          title={place.name}
          subtitle={areaOf(place)}
          aria-label={`${place.name}, ${areaOf(place)}`}
          onPress={() => onChoose(place)}
        />
      ))}
    </ListCard>
  );
};
