import { styled } from 'styled-components/native';

type StayTrackProps = { peakShare: number; passedShare: number };

const percent = (share: number) => `${share * 100}%` as const;

export const StayTrack = ({ peakShare, passedShare }: StayTrackProps) => (
  <Rail aria-hidden>
    <Passed style={{ width: percent(passedShare) }} />
    <Dot $size={10} />
    <Hollow $size={10} style={{ left: percent(1) }} />
    <Glow $size={20} style={{ left: percent(peakShare) }} />
    <Peak $size={12} style={{ left: percent(peakShare) }} />
  </Rail>
);

const THICKNESS = 4;

const Rail = styled.View`
  height: ${THICKNESS}px;
  margin: 8px 5px;
  background-color: ${({ theme }) => theme.colors.rule};
`;

const Passed = styled.View`
  height: ${THICKNESS}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const Dot = styled.View<{ $size: number }>`
  position: absolute;
  top: ${({ $size }) => (THICKNESS - $size) / 2}px;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  margin-left: ${({ $size }) => -$size / 2}px;
  border-radius: ${({ $size }) => $size / 2}px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.primary};
  background-color: ${({ theme }) => theme.colors.primary};
`;

const Hollow = styled(Dot)`
  background-color: ${({ theme }) => theme.colors.card};
`;

const Glow = styled(Dot)`
  border-width: 0;
  opacity: 0.25;
`;

const Peak = styled(Dot)`
  background-color: ${({ theme }) => theme.colors[theme.isDark ? 'text' : 'card']};
`;
