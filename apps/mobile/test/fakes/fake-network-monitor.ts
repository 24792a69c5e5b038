import type { NetworkMonitor } from '../../src/services/network-monitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private isConnected = true) {}

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
