// Ways to draw above every screen. iOS has its own in layers.ios.tsx.
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface DialogLayerProps {
  label: string;
  onShow: () => void;
  onDismiss: () => void;
  children: ReactNode;
}

export function DialogLayer(props: DialogLayerProps) {
  const { label, onShow, onDismiss, children } = props;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onShow={onShow}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

/** Sheets are drawn inside the navigator, so a later sibling is above them already. */
export const ToastLayer = ({ children }: { children: ReactNode }) => children;
