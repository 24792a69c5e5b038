export interface LinkOpener {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}
