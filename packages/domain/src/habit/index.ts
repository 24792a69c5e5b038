export * from './completion-rate';
export * from './habit-days';
export * from './habit-input';
export * from './habit-limit';
export * from './habit-schedule';
export * from './habit-streak';
export * from './habit';
