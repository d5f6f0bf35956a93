import { ASPECT_TONES, type AspectType, type ChartPoint } from '@sonaluna/domain';

export const pointTone = (point: ChartPoint) => (point === 'moon' ? 'gold' : 'primary');

export const aspectTone = (type: AspectType) => {
  const tone = ASPECT_TONES[type];
  return tone === 'joined' ? 'muted' : tone;
};
