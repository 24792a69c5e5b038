import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrivacyScreen } from '../../src/services/privacy-screen';

export class FakePrivacyScreen implements PrivacyScreen {
  readonly Overlay = FakeOverlay;
  readonly PreviewBlocker = FakePreviewBlocker;
}

function FakePreviewBlocker(): ReactElement {
  return <View testID="preview-blocker" />;
}

function FakeOverlay({ children }: PropsWithChildren): ReactElement {
  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}
