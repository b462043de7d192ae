import { bundledContent, CONTENT_VERSION } from '@tabimikan/content';
import { contentSchema, type Content } from '@tabimikan/core';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';

/** Returns the stored content, replacing it with the bundled file when the versions differ. */
export function loadContent(storage: KeyValueStorage): Content {
  const record = openRecord(storage, 'content', { version: 1, schema: contentSchema });
  const storedContent = record.read();
  if (storedContent?.version === CONTENT_VERSION) return storedContent;
  const content = contentSchema.parse(bundledContent);
  record.write(content);
  return content;
}
