import type { Observable } from 'rxjs';
import type { Database } from './database';
import { deviceValueTable } from './models/device-value-table';
import { fetchRecord, observeTables } from './read-records';
import { type Change, prepareSave, writeChanges } from './write-records';

/** Describes a JSON value that belongs to this installation, and so is in no backup. */
export interface DeviceValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function fetchDeviceValue<Value>(
  database: Database,
  { key, defaultValue }: DeviceValue<Value>,
): Promise<Value> {
  const entry = await fetchRecord(database, deviceValueTable, key);
  return entry ? (entry.value as Value) : defaultValue;
}

export function observeDeviceValue<Value>(
  database: Database,
  deviceValue: DeviceValue<Value>,
): Observable<Value> {
  return observeTables(database, [deviceValueTable], () => fetchDeviceValue(database, deviceValue));
}

export function prepareSaveDeviceValue<Value>(
  database: Database,
  { key }: DeviceValue<Value>,
  value: NoInfer<Value>,
): Change {
  return prepareSave(database, deviceValueTable, { key, value });
}

export function saveDeviceValue<Value>(
  database: Database,
  deviceValue: DeviceValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  return writeChanges(database, () => [prepareSaveDeviceValue(database, deviceValue, value)]);
}
