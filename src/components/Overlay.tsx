import {useEffect, type ReactNode} from 'react';
import {Keyboard, Modal} from 'react-native';
import {Column} from './Layout';
import {Toasts} from './Toasts';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A window over the whole app. Android's Back and VoiceOver's escape gesture close it. */
export function Overlay({label, onClose, children}: Props) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Column grow onAccessibilityEscape={onClose}>
        {children}
      </Column>
      <Toasts />
    </Modal>
  );
}
