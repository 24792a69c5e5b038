import { ImportError } from './import-error';

/** Limits the file, and also the total size of the members extracted from an archive. */
const MAX_IMPORT_BYTE_COUNT = 100_000_000;

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportError(
      'tooLarge',
      `byteCount must be at most ${MAX_IMPORT_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}
