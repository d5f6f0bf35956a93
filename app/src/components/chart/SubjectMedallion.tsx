import { elementOf } from '@sonaluna/domain';

import type { Subject } from '../../helpers/wheel/subjects';
import { Medallion } from '../typography/Icon';
import { Glyph } from './Glyph';
import { PointMedallion } from './PointMedallion';
import { aspectTone } from './tones';

/** A house wears the sign that it begins in. */
export const SubjectMedallion = ({ subject, size }: { subject: Subject; size: number }) => {
  if (subject.kind === 'point') return <PointMedallion point={subject.point} size={size} />;

  return subject.kind === 'house' ? (
    <Medallion size={size} tint={`${elementOf(subject.sign)}Tint`}>
      <Glyph name={subject.sign} size={size / 2} tone={elementOf(subject.sign)} />
    </Medallion>
  ) : (
    <Medallion size={size}>
      <Glyph name={subject.type} size={size / 2} tone={aspectTone(subject.type)} />
    </Medallion>
  );
};
