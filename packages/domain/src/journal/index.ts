export * from './journal-entry';
export * from './journal-preview';
