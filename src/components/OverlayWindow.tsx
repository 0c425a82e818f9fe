import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps extends PropsWithChildren {
  readonly label: string;
  /** Called by Android's back button, Escape and a touch outside. */
  readonly onDismiss: () => void;
}

export function OverlayWindow({ label, onDismiss, children }: OverlayProps) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
