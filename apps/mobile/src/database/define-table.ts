import { type ColumnSchema, Model, type TableSchema, tableSchema } from '@nozbe/watermelondb';

/** The mapping between one table and the domain's plain `Entity` objects. */
export interface Table<Entity, Row extends { id: string } = { id: string }> {
  name: string;
  schema: TableSchema;
  modelClass: typeof Model;
  /** `id` is the entity's natural key, so saving an entity twice never makes two rows. */
  toRow(entity: Entity): Row;
  /** SQLite returns boolean columns as 0 or 1. */
  fromRow(row: Row): Entity;
}

interface TableDefinition<Entity, Row extends { id: string }> extends Pick<
  Table<Entity, Row>,
  'name' | 'toRow' | 'fromRow'
> {
  columns: ColumnSchema[];
  /** SQL for indexes over several columns. */
  indexSql?: string;
}

export function defineTable<Entity, Row extends { id: string }>({
  name,
  columns,
  indexSql = '',
  toRow,
  fromRow,
}: TableDefinition<Entity, Row>): Table<Entity, Row> {
  const schema = tableSchema({
    name,
    columns,
    // ON CONFLICT REPLACE makes each insert an upsert. Only sync needs the _status index.
    unsafeSql: (sql) =>
      sql.replace('primary key', 'primary key on conflict replace') +
      `drop index "${name}__status";` +
      indexSql,
  });
  const modelClass = class extends Model {
    static override table = name;
  };
  return { name, schema, modelClass, toRow, fromRow };
}
