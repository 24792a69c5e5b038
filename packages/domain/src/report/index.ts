export type { MonthlyAverage } from './monthly-average';
export * from './monthly-report';
