import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 385;

/** On a narrow phone, or with large text, a row has no room for all of its columns. */
export const useIsCramped = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
};
