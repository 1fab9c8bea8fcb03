import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props extends PropsWithChildren {
  isOpen: boolean;
  /** Called by Android's Back button. */
  onClose: () => void;
}

/** A transparent layer over the whole window. Screen readers cannot reach what is beneath it. */
export function Overlay({ isOpen, onClose, children }: Props): ReactNode {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
