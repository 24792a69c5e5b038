export * from './record-builders';
export * from './user-data-builder';
export * from './series-builders';
