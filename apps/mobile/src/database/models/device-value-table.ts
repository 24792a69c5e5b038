import { defineTable } from '../define-table';

interface DeviceValueEntry {
  key: string;
  value: unknown;
}

export const deviceValueTable = defineTable({
  name: 'device_values',
  columns: [{ name: 'value_json', type: 'string' }],
  toRow: (entry: DeviceValueEntry) => ({ id: entry.key, value_json: JSON.stringify(entry.value) }),
  fromRow: (row): DeviceValueEntry => ({ key: row.id, value: JSON.parse(row.value_json) }),
});
