import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { afterAll, describe, expect, it } from 'vitest';
import { emulators } from '../../../../firebase.dev.json';

const DENIED = { code: 'permission-denied' };

const environment = await initializeTestEnvironment({
  projectId: 'demo-tabimikan-rules',
  firestore: { ...emulators.firestore, rules: readFileSync('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());

const ownerUid = randomUUID();
const clients = {
  owner: environment.authenticatedContext(ownerUid).firestore(),
  'another user': environment.authenticatedContext(randomUUID()).firestore(),
  'a signed-out user': environment.unauthenticatedContext().firestore(),
};

describe.each([
  ['users', `users/${ownerUid}`, true],
  ['sessions', `users/${ownerUid}/sessions/session`, true],
  ['reports', `users/${ownerUid}/reports/report`, true],
  ['purchases', `purchases/${ownerUid}`, false],
  ['tombstones', `tombstones/${ownerUid}`, false],
  ['an unknown collection', `users/${ownerUid}/roles/admin`, false],
])('%s', async (_collection, path, isReadableByOwner) => {
  await environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set({ uid: ownerUid }),
  );

  describe.each(Object.entries(clients))('for %s', (clientName, client) => {
    const document = client.doc(path);

    if (clientName === 'owner' && isReadableByOwner) {
      it('is readable', async () => {
        expect((await document.get()).data()).toEqual({ uid: ownerUid });
      });
    } else {
      it('is not readable', async () => {
        await expect(document.get()).rejects.toMatchObject(DENIED);
        await expect(document.parent.get()).rejects.toMatchObject(DENIED);
      });
    }

    it('is not writable', async () => {
      const fields = { entitlement: { active: true } };
      await expect(document.parent.add(fields)).rejects.toMatchObject(DENIED);
      await expect(document.update(fields)).rejects.toMatchObject(DENIED);
      await expect(document.delete()).rejects.toMatchObject(DENIED);
    });
  });
});

it('does not let a new user create their own user document', async () => {
  const uid = randomUUID();
  const document = environment.authenticatedContext(uid).firestore().doc(`users/${uid}`);
  await expect(document.set({ entitlement: { active: true } })).rejects.toMatchObject(DENIED);
});
