import { useChartLabels } from '../../../helpers/hooks/chart/useChartLabels';
import { useExplanation } from '../../../helpers/hooks/chart/useExplanation';
import {
  bodiesOf,
  type ChartKind,
  type Subject,
  type Subjects,
} from '../../../helpers/wheel/subjects';
import { Sheet } from '../../feedback/Sheet';
import { Divided } from '../../layouts/Boxes';
import { SubjectRow } from '../lists/SubjectRow';
import { SubjectMedallion } from '../SubjectMedallion';
import { pointTone } from '../tones';
import { Passages } from './Passages';
import { PointAspects } from './PointAspects';

type SubjectSheetProps = {
  subject: Subject;
  subjects: Subjects;
  kind: ChartKind;
  /** Gets the next subject to explain, or null once the sheet has closed. */
  onChoose: (subject: Subject | null) => void;
  peek?: number;
};

export const SubjectSheet = ({ subject, peek, ...chart }: SubjectSheetProps) => {
  const { subjects, kind, onChoose } = chart;
  const labels = useChartLabels();
  const passages = useExplanation(subject, subjects, kind);

  return (
    <Sheet
      title={labels.title(subject)}
      subtitle={labels.details(subject)}
      subtitleTone={subject.kind === 'point' ? pointTone(subject.point) : 'primary'}
      leading={<SubjectMedallion subject={subject} size={44} />}
      peek={peek}
      onClose={() => onChoose(null)}
    >
      <Passages passages={passages} />
      {subject.kind === 'point' ? (
        <PointAspects key={subject.point} point={subject.point} {...chart} />
      ) : (
        <Divided>
          {bodiesOf(subjects, subject).map((body) => (
            <SubjectRow key={body.point} subject={body} onChoose={onChoose} />
          ))}
        </Divided>
      )}
    </Sheet>
  );
};
