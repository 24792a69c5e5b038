import { type UnzipFileFilter, type Unzipped, unzipSync } from 'fflate';
import { ImportError } from './import-error';

/** Limits the file, and also the total size of the members extracted from an archive. */
export const MAX_IMPORT_BYTE_COUNT = 100_000_000;

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportError(
      'tooLarge',
      `byteCount must be at most ${MAX_IMPORT_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

export function hasZipSignature(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);
}

/** Reads the central directory only. */
export function listZipPaths(bytes: Uint8Array): string[] {
  const paths: string[] = [];
  unzipArchive(bytes, ({ name }) => {
    paths.push(name);
    return false;
  });
  return paths;
}

/** Returns the members whose path matches `pathPattern`, by path. */
export function extractZipMembers(bytes: Uint8Array, pathPattern: RegExp): Unzipped {
  let totalByteCount = 0;
  return unzipArchive(bytes, ({ name, size, originalSize }) => {
    if (!pathPattern.test(name)) {
      return false;
    }
    // fflate never grows its output beyond the declared size, so a false size cannot evade the limit.
    totalByteCount += Math.max(size, originalSize);
    assertImportSize(totalByteCount);
    return true;
  });
}

function unzipArchive(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw cause instanceof ImportError
      ? cause
      : new ImportError('damagedFile', 'zip archive is truncated or corrupt', { cause });
  }
}
