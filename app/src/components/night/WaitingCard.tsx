import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useAnnouncement } from '../../helpers/hooks/useAnnouncement';
import { Column } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Crescent } from './Crescent';
import { NightCard } from './NightSky';

const BREATH_MS = 2400;

/** A slowly breathing moon, for as long as the AI writes. */
export const WaitingCard = ({ title, text }: { title: string; text: string }) => {
  useAnnouncement(title);
  const breath = useSharedValue(0);
  useEffect(
    () => breath.set(withRepeat(withTiming(1, { duration: BREATH_MS }), -1, true)),
    [breath],
  );
  const breathing = useAnimatedStyle(() => ({
    opacity: 0.65 + breath.get() * 0.35,
    transform: [{ scale: 0.92 + breath.get() * 0.08 }],
  }));

  return (
    <NightCard>
      <Column $gap={8} $isCentered role="status" aria-live="polite">
        <Animated.View style={breathing}>
          <Crescent size={170} hasHalo />
        </Animated.View>
        <AppText variant="hero" isCentered>
          {title}
        </AppText>
        <AppText tone="muted" isCentered>
          {text}
        </AppText>
      </Column>
    </NightCard>
  );
};
