export * from './count-characters';
export * from './fold-text';
