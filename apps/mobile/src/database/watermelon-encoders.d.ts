// WatermelonDB 0.28.0 ships its SQL encoders without type declarations.

declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';

  export default function encodeQuery(
    query: SerializedQuery,
    countMode?: boolean,
  ): [sql: string, parameters: (string | number | null)[]];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeBatch' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

  export default function encodeBatch(
    operations: BatchOperation[],
    schema: AppSchema,
  ): [
    cacheBehavior: number,
    table: string | null,
    sql: string,
    parameterLists: (string | number | boolean | null)[][],
  ][];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';

  export function encodeSchema(schema: AppSchema): string;
  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}
