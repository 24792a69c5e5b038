type ImportErrorCode =
  | 'unknownFormat'
  | 'ownBackup'
  | 'databaseFile'
  | 'notUtf8'
  | 'tooLarge'
  | 'damagedFile'
  | 'missingColumn'
  | 'ambiguousDateOrder'
  | 'unreadableDates'
  | 'noEntries';

export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: ImportErrorCode;
  /** The column name or date text that the user's message quotes; empty for the other codes. */
  readonly value: string;

  constructor(
    code: ImportErrorCode,
    message: string,
    options: ErrorOptions & { value?: string } = {},
  ) {
    super(message, options);
    this.code = code;
    this.value = options.value ?? '';
  }
}
