import { MAX_FILE_SIZE_BYTES } from '../user-data';
import { ImportError } from './import-error';

/** Limits the file, and also the total size of the members extracted from an archive. */
export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ImportError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, received ${sizeBytes}`,
    );
  }
}
