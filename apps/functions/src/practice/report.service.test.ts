import { describe, expect, it } from 'vitest';
import { startSessionFixture, UID } from '../../test/handlers-fixture';

async function startReportFixture() {
  const { handlers, sessionId, sendTurn, documentStore } = await startSessionFixture();
  return {
    turn: await sendTurn(),
    reportReply: (turnIndex: number, reason: string) =>
      handlers.reportReply({ uid: UID, data: { sessionId, turnIndex, reason } }),
    listReports: () =>
      [...documentStore.documents]
        .filter(([path]) => path.startsWith(`users/${UID}/reports/`))
        .map(([, report]) => report),
  };
}

describe('reportReply', () => {
  it('stores the reported turn for 30 days', async () => {
    const { turn, reportReply, listReports } = await startReportFixture();
    await reportReply(0, 'offensive');
    expect(listReports()).toMatchObject([
      { turn, reason: 'offensive', expiresAt: new Date('2027-03-31T04:00:00Z') },
    ]);
  });

  it('keeps one report for each reply', async () => {
    const { reportReply, listReports } = await startReportFixture();
    await reportReply(0, 'offensive');
    await reportReply(0, 'off-topic');
    expect(listReports()).toMatchObject([{ reason: 'off-topic' }]);
  });

  it('rejects a turnIndex that has no reply', async () => {
    const { reportReply } = await startReportFixture();
    await expect(reportReply(1, 'other')).rejects.toMatchObject({ reason: 'invalid-input' });
  });
});
