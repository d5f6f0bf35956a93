import { elementOf, ELEMENTS, modeOf, MODES, type Placement } from '@sonaluna/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, Divider, Row, SectionHeading, Sheet } from '../../../components';
import { PointMedallion } from '../../../components/chart/PointMedallion';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { ShareRow, type Share } from './ShareRow';

/** How the ten bodies divide among the elements and the modes. */
export const Balance = ({ placements }: { placements: Placement[] }) => {
  const { t } = useTranslation();
  const { wording } = useLocale();
  const [chosen, setChosen] = useState<Share | null>(null);

  const elements = ELEMENTS.map((element): Share => ({
    name: wording.elementName(element),
    text: wording.elementText(element),
    tone: element,
    members: placements.filter(({ sign }) => elementOf(sign) === element),
  }));
  const modes = MODES.map((mode): Share => ({
    name: wording.modeName(mode),
    text: wording.modeText(mode),
    tone: 'primary',
    members: placements.filter(({ sign }) => modeOf(sign) === mode),
  }));
  const toRow = (share: Share) => (
    <ShareRow key={share.name} share={share} onPress={() => setChosen(share)} />
  );

  return (
    <>
      <SectionHeading>{t('chart.balance.title')}</SectionHeading>
      <Card $gap={4}>
        <AppText variant="caption" tone="muted">
          {t('chart.balance.hint')}
        </AppText>
        <Column>{elements.map(toRow)}</Column>
        <Divider />
        <Column>{modes.map(toRow)}</Column>
      </Card>
      {chosen && (
        <Sheet
          title={chosen.name}
          subtitle={t('chart.balance.share', {
            held: chosen.members.length,
            total: placements.length,
          })}
          subtitleTone={chosen.tone}
          onClose={() => setChosen(null)}
        >
          <AppText variant="reading">{chosen.text}</AppText>
          {chosen.members.map(({ body, sign, possibleSigns }) => (
            <Row key={body} $gap={12}>
              <PointMedallion point={body} size={32} />
              <AppText variant="strong">
                {possibleSigns
                  ? wording.eitherSignTitle(body, possibleSigns)
                  : wording.placementTitle(body, sign)}
              </AppText>
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
};
