import type { DreamInterpretation } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, ListCard, SectionHeading, TextLink } from '../../../components';
import { PlacementChip } from '../../../components/chart/PlacementChip';

type ReadingSectionsProps = {
  interpretation: DreamInterpretation;
  onAnswer: (opening: string) => void;
};

export const ReadingSections = ({ interpretation, onAnswer }: ReadingSectionsProps) => {
  const { t } = useTranslation();
  const { meanings, linkedBodies, questions } = interpretation;

  return (
    <>
      <SectionHeading>{t('dreams.meanings')}</SectionHeading>
      <ListCard>
        {linkedBodies.map((body, index) => (
          <Entry key={index}>
            <AppText variant="reading" selectable>
              {meanings[index]}
            </AppText>
            <PlacementChip body={body} />
          </Entry>
        ))}
      </ListCard>
      <SectionHeading>{t('dreams.questions')}</SectionHeading>
      <ListCard>
        {questions.map((question, index) => (
          <Entry key={index}>
            <AppText variant="reading" selectable>
              {question}
            </AppText>
            <TextLink
              icon="edit-3"
              label={t('dreams.answer')}
              onPress={() => onAnswer(`${question}\n`)}
            />
          </Entry>
        ))}
      </ListCard>
    </>
  );
};

const Entry = styled.View`
  padding: 12px 2px 4px;
`;
