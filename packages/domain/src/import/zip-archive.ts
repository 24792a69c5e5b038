import { type UnzipFileFilter, type Unzipped, unzipSync } from 'fflate';
import { ImportError } from './import-error';
import { assertImportSize } from './import-size';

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

/** Returns the members whose path matches one of `pathPatterns`, by path. */
export function extractZipMembers(bytes: Uint8Array, pathPatterns: RegExp[]): Unzipped {
  let totalByteCount = 0;
  return unzipArchive(bytes, ({ name, size, originalSize }) => {
    if (!pathPatterns.some((pattern) => pattern.test(name))) {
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
