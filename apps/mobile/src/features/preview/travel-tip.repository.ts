import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import { openRecord } from '../../platform/storage/record';

/** Returns a random tip other than the previous one, which is stored so that it survives a restart. */
export function drawTravelTip(storage: KeyValueStorage, tips: readonly string[]): string {
  const record = openRecord(storage, 'last-travel-tip', { version: 1, schema: z.string() });
  const previousTip = record.read();
  const candidates = tips.filter((tip) => tip !== previousTip);
  const tip = candidates[Math.floor(Math.random() * candidates.length)];
  if (tip === undefined) throw new Error('tips must hold at least 2 different entries');
  record.write(tip);
  return tip;
}
