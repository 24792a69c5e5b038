/**
 * Tracks the system UI that the app opens itself: a share sheet, a file picker, a purchase sheet
 * or a permission prompt. Android reports each as a move to the background, which would otherwise
 * trigger the app lock.
 */
export interface SystemUiTracker {
  /** Runs `openSystemUi`, which must settle when the system UI closes, and returns its result. */
  track<Result>(openSystemUi: () => Promise<Result>): Promise<Result>;
  isOpen(): boolean;
}

export function createSystemUiTracker(): SystemUiTracker {
  let openCount = 0;
  return {
    async track(openSystemUi) {
      openCount += 1;
      try {
        return await openSystemUi();
      } finally {
        openCount -= 1;
      }
    },
    isOpen: () => openCount > 0,
  };
}
