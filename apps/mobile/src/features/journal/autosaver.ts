const AUTOSAVE_DELAY_MS = 1000;
const MAX_AUTOSAVE_DELAY_MS = 5000;

export type SaveStatus = 'unchanged' | 'unsaved' | 'saved' | 'failed';

/** Debounces saves by AUTOSAVE_DELAY_MS, but never delays one beyond MAX_AUTOSAVE_DELAY_MS. */
export class Autosaver {
  // An object, so that a slow save cannot confirm a later edit that has the same text.
  private unsavedEdit: { text: string } | null = null;
  private debounceTimer?: ReturnType<typeof setTimeout>;
  private deadlineTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly saveText: (text: string) => Promise<void>,
    private readonly onStatusChange: (status: SaveStatus) => void,
  ) {}

  scheduleSave(text: string): void {
    // After a failure, the status stays 'failed' until a save succeeds.
    if (this.unsavedEdit === null) {
      this.onStatusChange('unsaved');
    }
    this.unsavedEdit = { text };
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => void this.flushText(), AUTOSAVE_DELAY_MS);
    this.deadlineTimer ??= setTimeout(() => void this.flushText(), MAX_AUTOSAVE_DELAY_MS);
  }

  /** Saves now. On failure it keeps the text for the next call and resolves to false. */
  async flushText(): Promise<boolean> {
    this.clearTimers();
    const edit = this.unsavedEdit;
    if (edit === null) {
      return true;
    }
    try {
      await this.saveText(edit.text);
    } catch {
      this.onStatusChange('failed');
      return false;
    }
    if (this.unsavedEdit === edit) {
      this.unsavedEdit = null;
      this.onStatusChange('saved');
    }
    return true;
  }

  discardText(): void {
    this.clearTimers();
    this.unsavedEdit = null;
  }

  private clearTimers(): void {
    clearTimeout(this.debounceTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
  }
}
