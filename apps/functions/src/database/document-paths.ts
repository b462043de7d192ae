import { createHash } from 'node:crypto';

export function getUserPath(uid: string): string {
  return `users/${uid}`;
}

export function getSessionPath(uid: string, sessionId: string): string {
  return `${getUserPath(uid)}/sessions/${sessionId}`;
}

export function getReportPath(uid: string, sessionId: string, turnIndex: number): string {
  return `${getUserPath(uid)}/reports/${sessionId}-${turnIndex}`;
}

/** The uid is hashed, because this document outlives the deletion of its account. */
export function getTombstonePath(uid: string): string {
  return `tombstones/${createHash('sha256').update(uid).digest('hex')}`;
}
