import {
  assertImportSize,
  type ImportedDiary,
  type ImportRecords,
  parseImportFile,
} from '@mood-habit-journal/domain';
import type { Database } from '../../database/database';
import { fetchImportRecords } from '../../database/import-records';
import type { DocumentService, PickedDocument } from '../../services/document-service';

export interface ImportFile {
  /** Parsed again once the user has scored the unknown mood names. */
  bytes: Uint8Array;
  diary: ImportedDiary;
  existingRecords: ImportRecords;
}

/** Reads and parses `document`. Writes nothing. */
export async function loadImportFile(
  database: Database,
  documentService: DocumentService,
  document: PickedDocument,
): Promise<ImportFile> {
  assertImportSize(document.sizeBytes);
  const bytes = await documentService.readDocument(document);
  return {
    bytes,
    diary: parseImportFile(bytes),
    existingRecords: await fetchImportRecords(database),
  };
}
