import { ASPECT_TYPES, formatArc, NATAL_ORBS } from '@sonaluna/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Divider, Heading, ListCard, ListRow, Sheet } from '../../../components';
import { formatUtcOffset } from '../../../helpers/birth/utcOffset';
import type { NatalChartProps } from '../../../helpers/hooks/chart/useNatalChart';
import { useLocale } from '../../../helpers/hooks/useLocale';

export const AboutChart = (props: NatalChartProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="info"
          title={t('chart.about.title')}
          subtitle={t('chart.about.hint')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title={t('chart.about.title')} onClose={() => setIsOpen(false)}>
          <Facts {...props} />
          <Divider />
          <Heading aria-level={3}>{t('chart.about.differs')}</Heading>
          <AppText variant="reading">
            {t(props.chart.houses ? 'chart.about.reasons' : 'chart.about.untimedReasons')}
          </AppText>
        </Sheet>
      )}
    </>
  );
};

const Facts = ({ birth, chart, isPolar }: NatalChartProps) => {
  const { t } = useTranslation();
  const { wording, dates } = useLocale();
  const { lat, lon, timeUnknown } = birth;
  const offset = formatUtcOffset(chart.utcOffsetMinutes);
  const coordinates = [
    t(lat < 0 ? 'chart.about.south' : 'chart.about.north', { arc: formatArc(Math.abs(lat)) }),
    t(lon < 0 ? 'chart.about.west' : 'chart.about.east', { arc: formatArc(Math.abs(lon)) }),
  ];
  const orbs = ASPECT_TYPES.map((type) => `${wording.aspectName(type)}\u00a0${NATAL_ORBS[type]}°`);

  return (
    <>
      <Fact name={t('chart.about.zodiac')} lines={[t('chart.about.tropical')]} />
      {chart.houseSystem && (
        <Fact
          name={t('chart.lists.houses')}
          lines={[isPolar ? t('chart.polar') : t(`chart.systems.${chart.houseSystem}.name`)]}
        />
      )}
      <Fact name={t('chart.about.place')} lines={[birth.placeName, coordinates.join(', ')]} />
      <Fact
        name={t(timeUnknown ? 'chart.about.noon' : 'chart.about.moment')}
        lines={[
          t('chart.about.utc', { date: dates.full(chart.utc), time: chart.utc.slice(11, 16) }),
          birth.utcOffsetMinutes === undefined
            ? t('chart.about.zoneOffset', { offset, zone: birth.tz })
            : t('chart.about.ownOffset', { offset }),
        ]}
      />
      <Fact name={t('chart.about.orbs')} lines={[orbs.join(' · ')]} />
    </>
  );
};

const Fact = ({ name, lines }: { name: string; lines: string[] }) => (
  <Column $gap={2} accessible>
    <AppText variant="overline" tone="muted">
      {name}
    </AppText>
    {lines.map((line) => (
      <AppText key={line}>{line}</AppText>
    ))}
  </Column>
);
