import type { AppLifecycle, LifecycleState } from '../../src/services/app-lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private state: LifecycleState = 'active';
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  getState(): LifecycleState {
    return this.state;
  }

  subscribe(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener(state));
  }
}
