import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../services/network-monitor';

export function createExpoNetworkMonitor(): NetworkMonitor {
  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}

// An unknown state counts as connected, so that the request itself decides.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}
