import { ImportError } from './import-error';

/** Limits the file, and also the total size of the members extracted from an archive. */
const MAX_IMPORT_SIZE_BYTES = 100_000_000;

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new ImportError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_IMPORT_SIZE_BYTES}, received ${sizeBytes}`,
    );
  }
}
