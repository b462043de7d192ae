export function getUserPath(uid: string): string {
  return `users/${uid}`;
}

export function getSessionPath(uid: string, sessionId: string): string {
  return `${getUserPath(uid)}/sessions/${sessionId}`;
}

export function getReportPath(uid: string, sessionId: string, turnIndex: number): string {
  return `${getUserPath(uid)}/reports/${sessionId}-${turnIndex}`;
}
