import type { z } from 'zod';
import type { DocumentFields, DocumentStore } from '../src/database/document-store';

export interface MemoryDocumentStore extends DocumentStore {
  /** The stored fields, by document path. */
  documents: Map<string, DocumentFields>;
}

export function createMemoryDocumentStore(): MemoryDocumentStore {
  const documents = new Map<string, DocumentFields>();

  function parseDocument<Fields>(path: string, schema: z.ZodType<Fields>): Fields | null {
    return documents.has(path) ? schema.parse(documents.get(path)) : null;
  }

  return {
    documents,

    read: async (path, schema) => parseDocument(path, schema),

    async update(path, schema, modify) {
      const current = parseDocument(path, schema);
      const next = modify(current);
      if (next !== null && next !== current) {
        documents.set(path, { ...documents.get(path), ...next });
      }
      return next;
    },

    async deleteRecursively(path) {
      for (const storedPath of documents.keys()) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) documents.delete(storedPath);
      }
    },
  };
}
