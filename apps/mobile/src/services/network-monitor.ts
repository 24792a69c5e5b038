export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
