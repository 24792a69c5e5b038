export * from './habit-input';
export * from './habit-limit';
export * from './habit-schedule';
export * from './habit';
