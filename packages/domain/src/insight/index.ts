export * from './insight';
