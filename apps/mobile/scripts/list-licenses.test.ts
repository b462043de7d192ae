import path from 'node:path';
import { expect, test } from 'vitest';
import { listLicenses } from './list-licenses';

const licenses = listLicenses(path.join(__dirname, '..'));

function findLicense(name: string) {
  return licenses.find((license) => license.name === name);
}

test.each(['Noto Sans SC', 'react-native', 'scheduler', 'wanakana', '@firebase/auth'])(
  'lists %s with a copyright line',
  (name) => expect(findLicense(name)?.copyright).toMatch(/^Copyright /),
);

test.each(['@expo/cli', '@firebase/firestore', '@tabimikan/core', 'jest'])('omits %s', (name) => {
  expect(findLicense(name)).toBeUndefined();
});

test('gives a package without a licence file the standard text', () => {
  expect(findLicense('firebase')?.body).toMatch(/^Apache License\s+Version 2\.0/);
});

test('gives packages that differ only in copyright the same body', () => {
  expect(findLicense('zod')?.body).toBe(findLicense('expo')?.body);
});
