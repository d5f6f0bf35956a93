import type { IsoDate } from '@sonaluna/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { GUTTER } from '../../constants/theme';
import { useLocale } from '../../helpers/hooks/useLocale';
import { Button } from '../buttons/Button';
import { Fill, Page, Row } from '../layouts/Boxes';
import { Layer } from '../layouts/Layer';
import { Scroller } from '../layouts/Screen';
import { Heading } from '../typography/AppText';

type NotePageProps = { date: IsoDate; onClose: () => void; children: ReactNode };

/** A whole screen for one note, shown while mounted, so that the keyboard leaves room to write. */
export const NotePage = ({ date, onClose, children }: NotePageProps) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const title = useLocale().dates.full(date);

  return (
    <Layer label={title} onClose={onClose}>
      <Page>
        <Bar $top={top}>
          <Fill>
            <Heading maxFontSizeMultiplier={1.3}>{title}</Heading>
          </Fill>
          <Button kind="quiet" label={t('notes.done')} onPress={onClose} />
        </Bar>
        <Scroller>{children}</Scroller>
      </Page>
    </Layer>
  );
};

const Bar = styled(Row)<{ $top: number }>`
  margin: ${({ $top }) => $top + 10}px ${GUTTER - 4}px 6px ${GUTTER + 4}px;
`;
