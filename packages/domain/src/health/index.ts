export * from './health-day';
