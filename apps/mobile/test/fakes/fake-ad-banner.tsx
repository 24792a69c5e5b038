import { type ReactElement, useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { AdBannerProps } from '../../src/services/ad-service';

export function FakeAdBanner({ width, onLoad }: AdBannerProps): ReactElement {
  useEffect(() => onLoad(), [onLoad]);

  return (
    <View style={[styles.banner, { width }]}>
      <Text style={styles.text}>Test ad</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#5F6368',
  },
  text: { color: '#FFFFFF' },
});
