export * from './import-context';
export { ImportError } from './import-error';
export { type ImportFormat, isImportFile } from './import-format';
export { type ImportedDiary, OMISSION_KINDS } from './imported-diary';
export type { MatchedActivity } from './match-activities';
export { parseImportFile } from './parse-import-file';
export { planImport } from './plan-import';
export { type ImportPreview, previewImport, type WeekdayQuestion } from './preview-import';
export { assertImportSize } from './import-size';
