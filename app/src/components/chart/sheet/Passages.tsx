import { useTheme } from 'styled-components/native';

import type { Passage } from '../../../helpers/hooks/chart/voice';
import { Column } from '../../layouts/Boxes';
import { AppText } from '../../typography/AppText';

/** Paragraphs that each open with a few words in bold. */
export const Passages = ({ passages }: { passages: Passage[] }) => {
  const { fontSize, lineHeight } = useTheme().type.reading;
  return (
    <Column $gap={10}>
      {passages.map(({ lead, text }) => (
        <AppText key={text} variant="reading">
          {lead && (
            <AppText variant="heading" style={{ fontSize, lineHeight }}>{`${lead} `}</AppText>
          )}
          {text}
        </AppText>
      ))}
    </Column>
  );
};
