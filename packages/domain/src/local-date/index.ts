export * from './date-range';
export * from './local-date';
