import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listLicenses } from './list-licenses';

const APP_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'generated');

const licenses = listLicenses(APP_DIRECTORY);
const bodies = [...new Set(licenses.map(({ body }) => body))];
const entries = licenses.map(({ body, ...entry }) => ({
  ...entry,
  bodyIndex: bodies.indexOf(body),
}));
const json = JSON.stringify({ entries, bodies });

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'licenses.json'), json);
console.log(`Wrote ${entries.length} licences, ${Buffer.byteLength(json)} bytes.`);
