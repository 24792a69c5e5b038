export * from './date-range';
export * from './local-date';
export * from './time-units';
