/** 'inactive' occurs only on iOS: in the task switcher, and under a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
