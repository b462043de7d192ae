import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { emulators } from '../../../../firebase.dev.json';
import { createMemoryDocumentStore } from '../../test/memory-document-store';
import { createFirestoreDocumentStore } from './firestore-document-store';

vi.stubEnv('FIRESTORE_EMULATOR_HOST', `${emulators.firestore.host}:${emulators.firestore.port}`);
vi.stubEnv('METADATA_SERVER_DETECTION', 'none');
const firestore = getFirestore(initializeApp({ projectId: 'demo-tabimikan' }));
afterAll(() => firestore.terminate());

const anyFieldsSchema = z.looseObject({});
const counterSchema = z.object({ count: z.number() });

// Both run the same tests, because the other suites rely on the memory store's fidelity.
describe.each([
  ['Firestore', createFirestoreDocumentStore(firestore)],
  ['memory', createMemoryDocumentStore()],
])('the %s document store', (_name, store) => {
  const createPath = () => `users/${randomUUID()}`;
  const writeDocument = (path: string, fields: Record<string, unknown>) =>
    store.update(path, anyFieldsSchema, () => fields);
  const readDocument = (path: string) => store.read(path, anyFieldsSchema);

  it('replaces the returned fields whole and preserves the others', async () => {
    const path = createPath();
    await writeDocument(path, { expiresAt: new Date(0), nested: { a: 1 } });
    await writeDocument(path, { nested: { b: 2 } });
    expect(await readDocument(path)).toEqual({ expiresAt: new Date(0), nested: { b: 2 } });
  });

  it('writes nothing when modify returns null', async () => {
    const path = createPath();
    await store.update(path, counterSchema, () => null);
    expect(await readDocument(path)).toBeNull();
  });

  it('loses none of 20 concurrent updates', async () => {
    const path = createPath();
    const incrementCount = () =>
      store.update(path, counterSchema, (current) => ({ count: (current?.count ?? 0) + 1 }));
    await Promise.all(Array.from({ length: 20 }, incrementCount));
    expect(await readDocument(path)).toEqual({ count: 20 });
  });

  it('deletes a document with its subcollections', async () => {
    const path = createPath();
    await Promise.all([
      writeDocument(path, { count: 1 }),
      writeDocument(`${path}/sessions/a`, { count: 1 }),
    ]);
    await store.deleteRecursively(path);
    expect([await readDocument(path), await readDocument(`${path}/sessions/a`)]).toEqual([
      null,
      null,
    ]);
  });
});
