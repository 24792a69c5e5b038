export * from './build-health-days';
export * from './health-day';
export * from './health-sync-plan';
export * from './health-time-zone';
export type { SleepSample } from './sleep-minutes';
