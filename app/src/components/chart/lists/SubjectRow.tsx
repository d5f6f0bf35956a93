import { useChartLabels } from '../../../helpers/hooks/chart/useChartLabels';
import type { HouseSubject, PointSubject, Subject } from '../../../helpers/wheel/subjects';
import { ListRow } from '../../buttons/ListRow';
import { SubjectMedallion } from '../SubjectMedallion';

type SubjectRowProps = {
  subject: PointSubject | HouseSubject;
  onChoose: (subject: Subject) => void;
};

export const SubjectRow = ({ subject, onChoose }: SubjectRowProps) => {
  const labels = useChartLabels();
  return (
    <ListRow
      leading={<SubjectMedallion subject={subject} size={32} />}
      title={labels.title(subject)}
      subtitle={labels.details(subject)}
      onPress={() => onChoose(subject)}
    />
  );
};
