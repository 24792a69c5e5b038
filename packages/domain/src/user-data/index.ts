export * from './user-data';
export * from './file-size-limit';
