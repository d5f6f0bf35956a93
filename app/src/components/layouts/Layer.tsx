import type { ReactNode } from 'react';
import { Modal } from 'react-native';

type LayerProps = { label: string; onClose: () => void; children: ReactNode };

/** Covers the whole screen while mounted. Android's back button closes it. */
export const Layer = ({ label, onClose, children }: LayerProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    aria-label={label}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);
