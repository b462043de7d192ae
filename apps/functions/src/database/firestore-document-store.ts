import { setTimeout as sleep } from 'node:timers/promises';
import {
  GrpcStatus,
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import type { DocumentFields, DocumentStore } from './document-store';

const MAX_ATTEMPT_COUNT = 20;
const BACKOFF_STEP_MS = 15;

const writeConflictSchema = z.object({
  code: z.literal([
    GrpcStatus.ABORTED,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
  ]),
});

function parseSnapshot<Fields>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Fields>,
): Fields | null {
  const fields = snapshot.data();
  if (fields === undefined) return null;
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toDate() : value,
  ]);
  return schema.parse(Object.fromEntries(entries));
}

/** Returns false when the document has changed since `snapshot` was read. */
async function writeIfUnchanged(
  { ref, updateTime }: DocumentSnapshot,
  fields: DocumentFields,
): Promise<boolean> {
  try {
    await (updateTime ? ref.update(fields, { lastUpdateTime: updateTime }) : ref.create(fields));
    return true;
  } catch (error) {
    if (writeConflictSchema.safeParse(error).success) return false;
    throw error;
  }
}

/** Uses write preconditions: unlike transactions, they hold no lock under contention. */
export function createFirestoreDocumentStore(firestore: Firestore): DocumentStore {
  return {
    async read(path, schema) {
      return parseSnapshot(await firestore.doc(path).get(), schema);
    },

    async update(path, schema, modify) {
      for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
        const snapshot = await firestore.doc(path).get();
        const current = parseSnapshot(snapshot, schema);
        const next = modify(current);
        if (next === null || next === current) return next;
        if (await writeIfUnchanged(snapshot, next)) return next;
        await sleep(Math.random() * attempt * BACKOFF_STEP_MS);
      }
      throw new Error(`Update of ${path} conflicted ${MAX_ATTEMPT_COUNT} times`);
    },

    deleteRecursively: (path) => firestore.recursiveDelete(firestore.doc(path)),
  };
}
