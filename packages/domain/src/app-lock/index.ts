export * from './lock-state';
