const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Trims `name` and replaces each run of whitespace, line breaks and NUL included, with one space. */
export function normalizeName(name: string): string {
  return name.replace(/[\s\0]+/g, ' ').trim();
}

/**
 * Returns the key by which names are compared. Unlike `foldText`, it preserves accents, so that
 * "papa" and "papá" remain two activities.
 */
export function toNameKey(name: string): string {
  return normalizeName(name.normalize('NFKC')).toLowerCase();
}

export function splitNames(cell: string, separator: string): string[] {
  return cell.split(separator).map(normalizeName).filter(Boolean);
}

/**
 * Returns a record id from the FNV-1a hash of `name`. A later import finds the record by this id,
 * even after the user has renamed it.
 */
export function deriveRecordId(prefix: string, name: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (const byte of new TextEncoder().encode(toNameKey(name))) {
    hash = Math.imul(hash ^ byte, FNV_PRIME);
  }
  return `${prefix}-${(hash >>> 0).toString(16)}`;
}
