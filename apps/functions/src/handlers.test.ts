import { describe, expect, it } from 'vitest';
import { createHandlersFixture, startSessionFixture } from '../test/handlers-fixture';

describe('createHandlers', () => {
  it.each(Object.entries(createHandlersFixture().handlers))(
    '%s requires a signed-in user',
    async (_name, handler) => {
      await expect(handler({ uid: null, data: {} })).rejects.toMatchObject({
        reason: 'unauthenticated',
      });
    },
  );

  it.each(['sendTurn', 'endPractice', 'reportReply'] as const)(
    "%s does not find another user's session",
    async (name) => {
      const { handlers, sessionId, sendTurn } = await startSessionFixture();
      await sendTurn();
      const data = { sessionId, text: 'はい', turnIndex: 0, reason: 'other' };
      await expect(handlers[name]({ uid: 'other-learner', data })).rejects.toMatchObject({
        reason: 'unknown-session',
      });
    },
  );

  it.each([{ subSceneId: 1 }, { sessionId: 'a' }, { localDate: '2027-02-30' }])(
    'rejects the start input %j and stores nothing',
    async (data) => {
      const { startPractice, documentStore } = createHandlersFixture();
      await expect(startPractice(data)).rejects.toMatchObject({ reason: 'invalid-input' });
      expect(documentStore.documents.size).toBe(0);
    },
  );
});
