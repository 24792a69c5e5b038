import { appSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Table } from './define-table';
import { challengeTable } from './models/challenge-table';
import { deviceValueTable } from './models/device-value-table';
import { entitlementTable } from './models/entitlement-table';
import { habitTable } from './models/habit-table';
import { habitLogTable } from './models/habit-log-table';
import { healthDayTable } from './models/health-day-table';
import { insightTable } from './models/insight-table';
import { journalEntryTable } from './models/journal-entry-table';
import { moodEntryTable } from './models/mood-entry-table';
import { moodTagTable } from './models/mood-tag-table';
import { settingsTable } from './models/settings-table';

export const ALL_TABLES: Table<unknown>[] = [
  challengeTable,
  deviceValueTable,
  entitlementTable,
  habitTable,
  habitLogTable,
  healthDayTable,
  insightTable,
  journalEntryTable,
  moodEntryTable,
  moodTagTable,
  settingsTable,
];

export const schema = appSchema({ version: 1, tables: ALL_TABLES.map((table) => table.schema) });

/** Needs one migration for each `schema.version` after 1. */
export const migrations = schemaMigrations({ migrations: [] });
