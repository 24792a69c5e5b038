// Expo serves the `public` directory, from which the browser preview loads SQLite and Skia.
import { cpSync } from 'node:fs';
import path from 'node:path';

const WASM_MODULES = [
  'sql.js/dist/sql-wasm-browser.wasm',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
];

for (const modulePath of WASM_MODULES) {
  cpSync(require.resolve(modulePath), path.join('public/wasm', path.basename(modulePath)));
}
