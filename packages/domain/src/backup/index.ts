export * from './backup-error';
export * from './backup-reminder';
export * from './delete-confirmation';
export * from './parse-backup';
export * from './record-summary';
export * from './restored-settings';
export { serializeBackup } from './serialize-backup';
