import type { z } from 'zod';

/** A top-level `Date` field is stored as a Firestore timestamp, which TTL policies require. */
export type DocumentFields = Record<string, unknown>;

export interface DocumentStore {
  /** Returns null when no document exists at `path`. */
  read<Fields>(path: string, schema: z.ZodType<Fields>): Promise<Fields | null>;

  /**
   * Atomically replaces the top-level fields that `modify` returns, preserves all others, and
   * resolves with the returned fields. Creates the document when `current` is null.
   *
   * Nothing is written when `modify` throws, or returns null or `current`. It runs again after a
   * write conflict, so it must have no side effects.
   */
  update<Fields extends DocumentFields, Next extends Fields | null = Fields>(
    path: string,
    schema: z.ZodType<Fields>,
    modify: (current: Fields | null) => Next,
  ): Promise<Next>;

  /** Deletes the document at `path` and all of its subcollections. */
  deleteRecursively(path: string): Promise<void>;
}
