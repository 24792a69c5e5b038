// Expo serves the `public` directory, from which the browser preview loads SQLite and Skia.
import { cpSync } from 'node:fs';
import path from 'node:path';

const WASM_PATHS = [
  require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
];

for (const filePath of WASM_PATHS) {
  cpSync(filePath, path.join('public/wasm', path.basename(filePath)));
}
