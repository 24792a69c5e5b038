import * as v from 'valibot';
import { isLocalDate } from '../../local-date';

export type BackupTableName =
  | 'mood_entries'
  | 'mood_tags'
  | 'habits'
  | 'habit_logs'
  | 'journal_entries'
  | 'insights'
  | 'challenges'
  | 'health_days'
  | 'settings';

/**
 * Maps one record type to its rows in a backup or export. The mapping is explicit, so that renaming
 * a property of the record cannot change the file format.
 */
export interface BackupTable<Entity> {
  name: BackupTableName;
  columnNames: string[];
  /** Validates a row and converts it to a record. */
  rowSchema: v.GenericSchema<unknown, Entity>;
  /** A timestamp becomes a `Date`, which both JSON and CSV serialize as ISO 8601. */
  toRow: (record: Entity) => Record<string, unknown>;
}

interface TableDefinition<Columns extends v.ObjectEntries, Entity> {
  name: BackupTableName;
  columns: Columns;
  toRow: (record: Entity) => Record<keyof NoInfer<Columns>, unknown>;
  toRecord: (row: v.InferOutput<v.ObjectSchema<Columns, undefined>>) => NoInfer<Entity>;
}

export function defineBackupTable<Columns extends v.ObjectEntries, Entity>(
  definition: TableDefinition<Columns, Entity>,
): BackupTable<Entity> {
  const { name, columns, toRow, toRecord } = definition;
  const rowSchema = v.pipe(v.object(columns), v.transform(toRecord));
  return { name, columnNames: Object.keys(columns), rowSchema, toRow };
}

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const nonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const localDateSchema = v.pipe(v.string(), v.check(isLocalDate));
// `v.number` rejects the NaN that `Date.parse` returns for invalid text.
export const timestampSchema = v.pipe(v.string(), v.transform(Date.parse), v.number());
