import {
  buildEndedSession,
  buildTurn,
  CHECKOUT_ID,
  CHECKOUT_TURNS,
} from '@tabimikan/dev-mobile/src/gallery/sample-data';
import { scheduleCard } from '@tabimikan/mobile/src/state/corrections/schedule.rules';
import { countCards } from '@tabimikan/mobile/src/state/corrections/summary.rules';
import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { EndedSession } from '@tabimikan/mobile/src/state/sessions/session.schema';
import { describe, expect, test, vi } from 'vitest';
import { closeSession } from '../support/close-session';
import { createTestDevice, type TestDevice } from '../support/test-device';

const TODAY = '2027-03-10';
const BAG_HINT = { ja: '袋をください。', kana: 'ふくろ を ください。', zh: '请给我袋子。' };

function buildMistake(better: string) {
  return buildTurn({ text: '袋', correction: { better, betterKana: null, noteZh: '说完整。' } });
}

function listDueCards({ corrections }: Runtime) {
  return corrections.listDueCards(TODAY, Infinity);
}

function getCounts({ corrections }: Runtime, date = TODAY) {
  return countCards(corrections.getState(), date);
}

function addMistakes(device: TestDevice, count: number, overrides: Partial<EndedSession> = {}) {
  const turns = Array.from({ length: count }, (_, index) => buildMistake(`${index}枚ください。`));
  return closeSession(device, { turns, ...overrides });
}

function reviewDueCards(device: TestDevice, runtime: Runtime) {
  for (const card of listDueCards(runtime)) {
    runtime.corrections.saveCard(scheduleCard(card, 'good', device.clock.now()));
  }
}

describe('closing a session', () => {
  test('adds every correction, not only the three of the result', () => {
    expect(getCounts(addMistakes(createTestDevice(), 5))).toMatchObject({ dueCount: 5 });
  });

  test('adds the corrections of an aborted session', () => {
    const device = createTestDevice();
    const runtime = device.launchRuntime();
    const turns = CHECKOUT_TURNS.slice(0, 2);
    runtime.currentSession.saveSession({ ...buildEndedSession({ turns }), state: 'active' });

    runtime.conversation.leavePractice();

    expect(listDueCards(runtime)).toMatchObject([
      { content: { original: 'いいえ、持ちません。' } },
    ]);
  });

  test("adds a hinted task's prompt and suggested reply", () => {
    const runtime = closeSession(createTestDevice(), { turns: [], hintedTaskIds: ['bag'] });

    const { tasks, previewLines } = runtime.catalog.getSubScene(CHECKOUT_ID);
    const reply = previewLines.find((line) => line.taskId === 'bag' && line.speaker === 'learner');
    expect(listDueCards(runtime)).toMatchObject([
      { content: { taskPromptZh: tasks[0]?.promptZh, hint: { ja: reply?.ja } } },
    ]);
  });

  test("adds the learner's Chinese with its hint", () => {
    const turn = buildTurn({ text: '我要袋子', inputLanguage: 'chinese', hint: BAG_HINT });

    expect(listDueCards(closeSession(createTestDevice(), { turns: [turn] }))).toMatchObject([
      { content: { taskPromptZh: null, hint: BAG_HINT } },
    ]);
  });

  test('keeps one card for lines that differ only in punctuation', () => {
    const turns = [buildMistake('はい、袋をください。'), buildMistake('はい 袋をください')];

    expect(getCounts(closeSession(createTestDevice(), { turns })).totalCount).toBe(1);
  });

  test('keeps the correction when a hint has the same line', () => {
    const turns = [
      buildMistake(BAG_HINT.ja),
      buildTurn({ inputLanguage: 'chinese', hint: BAG_HINT }),
    ];

    expect(listDueCards(closeSession(createTestDevice(), { turns }))).toMatchObject([
      { content: { kind: 'correction' } },
    ]);
  });

  test('makes a reviewed card due again when the mistake is repeated', () => {
    const device = createTestDevice();
    reviewDueCards(device, addMistakes(device, 2));

    expect(getCounts(addMistakes(device, 1))).toMatchObject({ dueCount: 1, totalCount: 2 });
  });

  test('keeps the cards of a sub-scene that the content no longer has', () => {
    const runtime = addMistakes(createTestDevice(), 1, {
      subSceneId: 'removed',
      titleZh: '旧场景',
    });

    expect(listDueCards(runtime)).toMatchObject([{ subSceneId: 'removed', titleZh: '旧场景' }]);
  });

  test.each([1, 2, 3, 4, 5, 6])(
    'adds each card once when write %i is interrupted',
    (writeNumber) => {
      const device = createTestDevice();
      const { storage } = device.services;
      device.launchRuntime();
      const { set } = storage;
      let writeCount = 0;
      const setSpy = vi.spyOn(storage, 'set').mockImplementation((key, value) => {
        if (key.startsWith('corrections/') && ++writeCount === writeNumber)
          throw new Error('Killed');
        set(key, value);
      });
      expect(() => addMistakes(device, 2)).toThrow('Killed');
      setSpy.mockRestore();

      const runtime = device.launchRuntime();

      expect(getCounts(runtime)).toMatchObject({ dueCount: 2, totalCount: 2 });
      expect(listDueCards(runtime)).toHaveLength(2);
    },
  );
});

test.each([
  ['2027-03-12', 0, '2027-03-13'],
  ['2027-03-13', 1, null],
  ['2027-03-14', 1, null],
])('counts a card due on 2027-03-13 on %s', (date, dueCount, nextDueDate) => {
  const device = createTestDevice();
  reviewDueCards(device, addMistakes(device, 1));

  expect(getCounts(device.launchRuntime(), date)).toEqual({ dueCount, nextDueDate, totalCount: 1 });
});

test('lists the sub-scene with the newest card first', () => {
  const device = createTestDevice();
  addMistakes(device, 1);
  device.clock.setTime(new Date(2027, 2, 10, 13));

  const { groups } = addMistakes(device, 1, { subSceneId: 'later' }).corrections.getState();

  expect(groups.map(({ subSceneId }) => subSceneId)).toEqual(['later', CHECKOUT_ID]);
});

test('restores a removed card to its position', () => {
  const runtime = addMistakes(createTestDevice(), 3);
  const cards = listDueCards(runtime);

  cards.slice(0, 2).forEach(runtime.corrections.removeCard);
  expect(getCounts(runtime).totalCount).toBe(1);
  cards.slice(0, 2).forEach(runtime.corrections.saveCard);

  expect(listDueCards(runtime)).toEqual(cards);
});

test('reads only the summary at launch', () => {
  const device = createTestDevice();
  addMistakes(device, 5);
  const getString = vi.spyOn(device.services.storage, 'getString');

  device.launchRuntime();

  const keys = getString.mock.calls.flat().filter((key) => key.startsWith('corrections/'));
  expect(keys).toEqual(['corrections/summary']);
});

test.each([
  ['corrections/summary', 3],
  ['corrections/index/', 3],
  ['corrections/card/', 2],
])('with a damaged %s record, keeps %i of 3 cards', async (keyPrefix, expectedCount) => {
  const device = createTestDevice();
  const { storage } = device.services;
  addMistakes(device, 3);
  storage.set(storage.getAllKeys().find((key) => key.startsWith(keyPrefix)) ?? '', '{');

  const runtime = device.launchRuntime();

  expect(listDueCards(runtime)).toHaveLength(expectedCount);
  await vi.waitFor(() => expect(getCounts(runtime).totalCount).toBe(expectedCount));
});

test('resetProgress removes every card', () => {
  const device = createTestDevice();
  const runtime = closeSession(device);
  expect(listDueCards(runtime)).toHaveLength(2);

  runtime.resetProgress();

  expect(getCounts(runtime).totalCount).toBe(0);
  expect(device.launchRuntime().corrections.listEntries(CHECKOUT_ID)).toEqual([]);
});
