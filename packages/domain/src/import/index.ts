export { isImportFile } from './import-format';
