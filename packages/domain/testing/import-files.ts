import { fromByteArray } from 'base64-js';
import { strToU8, zipSync } from 'fflate';

/** Each row is `full_date,time,mood,activities,note`; trailing cells may be omitted. */
export function buildDaylioCsv(rows: string[]): Uint8Array {
  return strToU8(['full_date,time,mood,activities,note', ...rows].join('\n'));
}

export function buildDaylioBackup(payload: object): Uint8Array {
  return buildZip({ 'backup.daylio': fromByteArray(strToU8(JSON.stringify(payload))) });
}

export interface LoopHabit {
  name: string;
  /** Repetitions and interval in days. The default is daily. */
  frequency?: [number, number];
  /** Makes the habit numeric. */
  target?: ['AT_LEAST' | 'AT_MOST', number];
  archived?: boolean;
  /** Each row is `Date,Value,Notes`. */
  checkmarks: string[];
}

export function buildLoopArchive(habits: LoopHabit[]): Uint8Array {
  const textsByPath: Record<string, string> = {};
  const habitRows = [
    'Position,Name,Type,FrequencyNumerator,FrequencyDenominator,Target Type,Target Value,Archived?',
  ];
  habits.forEach(({ name, frequency = [1, 1], target, archived = false, checkmarks }, index) => {
    const position = String(index + 1).padStart(3, '0');
    const type = target ? 'NUMERICAL' : 'YES_NO';
    habitRows.push([position, name, type, ...frequency, ...(target ?? ['', '']), archived].join());
    textsByPath[`${position}/Checkmarks.csv`] = ['Date,Value,Notes', ...checkmarks].join('\n');
  });
  return buildZip({ 'Habits.csv': habitRows.join('\n'), ...textsByPath });
}

export function buildZip(textsByPath: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)])),
  );
}
