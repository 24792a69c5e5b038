import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { createDevServices, type DevHost } from './dev-services';

async function loadHost(): Promise<DevHost> {
  if (process.env.EXPO_OS === 'web') {
    const { loadBrowserHost } = await import('./browser/browser-host');
    return loadBrowserHost();
  } else {
    const { createExpoGoHost } = await import('./expo-go-host');
    return createExpoGoHost();
  }
}

const DevApp = lazy(async () => {
  const services = createDevServices(await loadHost());
  // In a browser, Skia must be loaded before any module that imports it.
  const { App } = await import('../src/app-root/app');
  return { default: () => <App services={services} /> };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
