import { Linking } from 'react-native';
import type { LinkOpener } from '../services/link-opener';

export function createNativeLinkOpener(): LinkOpener {
  return { openUrl: (url) => Linking.openURL(url) };
}
