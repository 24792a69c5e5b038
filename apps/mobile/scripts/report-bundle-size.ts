// Prints the size of the exported Hermes bytecode by package.
import { SourceMap, type SourceMapPayload } from 'node:module';
import { formatTable } from './format-table';
import { readProductionBundles } from './production-bundles';

const MIN_LISTED_BYTE_COUNT = 20_000;
// @stdlib publishes each function as a package, so its scope counts as one.
const PACKAGE_NAME = /.*node_modules\/(@stdlib|@[^/]+\/[^/]+|[^/]+)|((?:apps|packages)\/[^/]+)/;

function getPackageName(modulePath: string): string {
  const [, dependencyName, workspaceName] = PACKAGE_NAME.exec(modulePath) ?? [];
  return dependencyName ?? workspaceName ?? '(unmapped)';
}

/** In a Hermes source map, each column of the first line is an offset into the instructions. */
function countBytesByPackage(payload: SourceMapPayload): Map<string, number> {
  const sourceMap = new SourceMap(payload);
  const byteCounts = new Map<string, number>();
  let entry = sourceMap.findEntry(0, Infinity);
  let endOffset: number | undefined;
  while ('generatedColumn' in entry) {
    const name = getPackageName(entry.originalSource);
    const byteCount = (endOffset ?? entry.generatedColumn) - entry.generatedColumn;
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + byteCount);
    endOffset = entry.generatedColumn;
    entry = sourceMap.findEntry(0, endOffset - 1);
  }
  return byteCounts;
}

function sumByteCounts(entries: [string, number][]): number {
  return entries.reduce((sum, [, byteCount]) => sum + byteCount, 0);
}

for (const { platform, byteCount, sourceMap } of readProductionBundles()) {
  const entries = [...countBytesByPackage(sourceMap)].sort(([, a], [, b]) => b - a);
  const listedEntries = entries.filter(([, count]) => count >= MIN_LISTED_BYTE_COUNT);
  const rows: [string, number][] = [
    ...listedEntries,
    ['(smaller packages)', sumByteCounts(entries) - sumByteCounts(listedEntries)],
    ['(strings, literals and function headers)', byteCount - sumByteCounts(entries)],
    [`Total for ${platform}`, byteCount],
  ];
  const table = formatTable(rows.map(([name, count]) => ({ name, kB: Math.round(count / 1000) })));
  console.log(`\n${table}`);
}
