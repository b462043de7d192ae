import { bundledContent, CONTENT_VERSION } from '@tabimikan/content';
import { contentSchema, type Content } from '@tabimikan/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';

/**
 * Content is validated when it is stored, and its version is a hash of it. Validating it again
 * would take most of each launch, so a read checks only that the JSON is whole and has a version.
 */
const storedContentSchema = z.custom<Content>(
  (value) => contentSchema.pick({ version: true }).safeParse(value).success,
);

/** Returns the stored content, replacing it with the bundled file when the versions differ. */
export function loadContent(storage: KeyValueStorage): Content {
  const record = openRecord(storage, 'content', { version: 1, schema: storedContentSchema });
  const storedContent = record.read();
  if (storedContent?.version === CONTENT_VERSION) return storedContent;
  const content = contentSchema.parse(bundledContent);
  record.write(content);
  return content;
}
