export * from './challenge-progress';
export * from './challenge';
export * from './qualifying-dates';
