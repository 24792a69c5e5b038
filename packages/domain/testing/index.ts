export * from './record-builders';
