export * from './insight-contract';
export * from './insight';
