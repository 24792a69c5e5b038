export * from './backup-table';
export * from './challenge-table';
export * from './habit-tables';
export * from './health-day-table';
export * from './insight-table';
export * from './journal-entry-table';
export * from './mood-tables';
export * from './settings-table';
