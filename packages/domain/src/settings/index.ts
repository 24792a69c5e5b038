export * from './language';
export * from './settings';
