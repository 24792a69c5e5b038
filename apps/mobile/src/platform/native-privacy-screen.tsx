import { usePreventScreenCapture } from 'expo-screen-capture';
import type { PropsWithChildren, ReactElement } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { PrivacyScreen } from '../services/privacy-screen';

export function createNativePrivacyScreen(): PrivacyScreen {
  return {
    Overlay,
    // iOS reports 'inactive' before it captures the preview, so there the overlay is enough.
    PreviewBlocker: Platform.OS === 'android' ? SecureWindowFlag : () => null,
  };
}

/** Sets FLAG_SECURE, which blocks screenshots too. */
function SecureWindowFlag(): null {
  usePreventScreenCapture();
  return null;
}

function Overlay({ children }: PropsWithChildren): ReactElement {
  // iOS cannot present a Modal while its view controller presents another one.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}
