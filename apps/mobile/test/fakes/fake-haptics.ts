import type { Haptics } from '../../src/services/haptics';

export class FakeHaptics implements Haptics {
  readonly playedEffects: ('selection' | 'success')[] = [];

  playSelection(): void {
    this.playedEffects.push('selection');
  }

  playSuccess(): void {
    this.playedEffects.push('success');
  }
}
