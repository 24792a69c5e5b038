import * as v from 'valibot';
import { ImportError } from './import-error';

/** An array whose items are counted for the preview, but not imported. */
export const ignoredItemsSchema = v.fallback(v.array(v.unknown()), []);

/** Removes a leading BOM. */
export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('notUtf8', 'text encoding must be UTF-8', { cause });
  }
}

/** Errors hold no file content, since a Daylio backup contains the user's PIN. */
export function parseJson<Output>(text: string, schema: v.GenericSchema<unknown, Output>): Output {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const path = v.getDotPath(issue) ?? 'root';
    throw new ImportError('damagedFile', `JSON failed the ${issue.type} check at ${path}`);
  }
  return result.output;
}
