import type { ChartPoint } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useChartLabels } from '../../../helpers/hooks/chart/useChartLabels';
import { useChartVoice } from '../../../helpers/hooks/chart/useChartVoice';
import { useIsCramped } from '../../../helpers/hooks/chart/useIsCramped';
import { useLocale } from '../../../helpers/hooks/useLocale';
import {
  partnerOf,
  type AspectSubject,
  type ChartKind,
  type Subject,
} from '../../../helpers/wheel/subjects';
import { ListRow } from '../../buttons/ListRow';
import { Row } from '../../layouts/Boxes';
import { AppText } from '../../typography/AppText';
import { Glyph } from '../Glyph';
import { aspectTone } from '../tones';

type AspectRowProps = {
  aspect: AspectSubject;
  kind: ChartKind;
  onChoose: (subject: Subject) => void;
  /** In this point's own list, the row names only the other body. */
  seenFrom?: ChartPoint;
};

export const AspectRow = ({ aspect, kind, seenFrom, onChoose }: AspectRowProps) => {
  const { t } = useTranslation();
  const { wording } = useLocale();
  const labels = useChartLabels();
  const showsBodies = !useIsCramped();
  const summary = useChartVoice(kind).aspectSummary(aspect);
  const other = partnerOf(aspect, seenFrom ?? aspect.a);
  const title = seenFrom ? wording.aspectToTitle(aspect.type, other) : labels.title(aspect);

  return (
    <ListRow
      leading={
        <Row $gap={3}>
          {showsBodies && !seenFrom && <Glyph name={aspect.a} size={18} />}
          <Glyph name={aspect.type} size={15} tone={aspectTone(aspect.type)} />
          {showsBodies && <Glyph name={other} size={18} />}
        </Row>
      }
      title={title}
      subtitle={summary}
      trailing={
        <Orb variant="caption" tone="muted">
          {labels.orb(aspect)}
        </Orb>
      }
      aria-label={labels.spoken(aspect, [
        title,
        summary,
        `${labels.orb(aspect)} (${t('chart.orb.name')})`,
      ])}
      onPress={() => onChoose(aspect)}
    />
  );
};

export const AspectColumns = () => {
  const { t } = useTranslation();
  return (
    <Columns $isSpread>
      <AppText variant="overline" tone="muted">
        {t('chart.lists.aspects')}
      </AppText>
      <AppText variant="overline" tone="muted" aria-hidden>
        {t('chart.orb.name')}
      </AppText>
    </Columns>
  );
};

const Orb = styled(AppText)`
  margin-right: -8px;
`;

const Columns = styled(Row)`
  padding: 10px 22px 6px 0;
`;
