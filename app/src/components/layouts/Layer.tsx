import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { Fill } from './Boxes';

type LayerProps = { label: string; onClose: () => void; children: ReactNode };
type ShowInner = (layer: LayerProps | null) => void;

const OuterContext = createContext<ShowInner | null>(null);

// iOS refuses to present a modal while another is still fading out.
const ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';

/**
 * Covers the whole screen while mounted. Android's back button closes it. A layer inside another
 * shares its modal, because iOS leaves the lower of two standing when both close at once.
 */
export const Layer = (layer: LayerProps) => {
  const show = use(OuterContext);
  return show ? <InnerLayer layer={layer} show={show} /> : <OuterLayer {...layer} />;
};

const OuterLayer = (outer: LayerProps) => {
  const [inner, setInner] = useState<LayerProps | null>(null);
  const { label, onClose } = inner ?? outer;
  const isCovered = inner !== null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Fill collapsable={false} onAccessibilityEscape={onClose}>
        <Fill collapsable={false} aria-hidden={isCovered} {...{ inert: isCovered }}>
          <OuterContext value={setInner}>{outer.children}</OuterContext>
        </Fill>
        {inner && <View style={StyleSheet.absoluteFill}>{inner.children}</View>}
      </Fill>
    </Modal>
  );
};

const InnerLayer = ({ layer, show }: { layer: LayerProps; show: ShowInner }) => {
  useLayoutEffect(() => {
    show(layer);
    return () => show(null);
  }, [layer, show]);
  return null;
};
