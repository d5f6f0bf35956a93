import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button before the navigator does. */
export const useBackKey = (onBack: () => void) => {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
};
