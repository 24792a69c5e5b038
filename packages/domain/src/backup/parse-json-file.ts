import { BackupError } from './backup-error';

/** Throws a `BackupError` unless `bytes` are one complete JSON value in UTF-8. */
export function parseJsonFile(bytes: Uint8Array): unknown {
  const text = decodeText(bytes);
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({ code: isTruncatedObject(text) ? 'truncated' : 'notJson' });
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    // `stream` accepts a partial last character, so that such a file is reported as truncated.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    const isBackup = new TextDecoder().decode(bytes).includes('"schema_version"');
    throw new BackupError({ code: isBackup ? 'notUtf8' : 'notJson' });
  }
}

/** Counts the braces outside strings, since the messages of `JSON.parse` differ between engines. */
function isTruncatedObject(text: string): boolean {
  if (!text.trimStart().startsWith('{')) {
    return text.trim() === '';
  }
  const structure = text.replace(/\\./g, '').replace(/"[^"]*"?/g, '');
  return structure.split('{').length > structure.split('}').length;
}
