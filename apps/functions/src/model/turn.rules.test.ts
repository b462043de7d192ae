import { describe, expect, it } from 'vitest';
import { VALID_OUTPUT } from '../../test/fake-model';
import { createTurnContext } from '../../test/turn-context';
import type { TurnContext } from './model';
import type { ModelOutput } from './model-output.schema';
import { buildTurn } from './turn.rules';

const correction = { better: '袋をください。', betterKana: 'ふくろ を ください。', noteZh: '说明' };

function buildTestTurn(output: Partial<ModelOutput>, context: Partial<TurnContext> = {}) {
  return buildTurn(createTurnContext(context), { ...VALID_OUTPUT, ...output });
}

describe('tasks', () => {
  it('drops unknown and repeated ids', () => {
    expect(buildTestTurn({ tasksMet: ['bag', 'bag', 'all'] }).tasksMet).toEqual(['bag']);
  });

  it('keeps a met task met', () => {
    const earlierTurns = [buildTestTurn({ tasksMet: ['payment'] })];
    const turn = buildTestTurn({ tasksMet: ['bag'] }, { earlierTurns });
    expect(turn.tasksMet).toEqual(['bag', 'payment']);
  });

  it.each(['chinese', 'other'] as const)('meets none with %s input', (inputLanguage) => {
    expect(buildTestTurn({ tasksMet: ['bag'], inputLanguage }).tasksMet).toEqual([]);
  });
});

describe('corrections', () => {
  it('keeps a correction of a real error', () => {
    expect(buildTestTurn({ correction }, { text: '袋がください' }).correction).toEqual(correction);
  });

  it.each(['袋をください', '袋 を ください！', 'ふくろをください'])(
    'drops a respelling of %s',
    (text) => {
      expect(buildTestTurn({ correction }, { text }).correction).toBeNull();
    },
  );

  it('drops a respelling of romaji', () => {
    const turn = buildTestTurn(
      { correction, inputLanguage: 'romaji', transliteratedInput: 'ふくろをください' },
      { text: 'hukuro wo kudasai' },
    );
    expect(turn.correction).toBeNull();
  });

  it('drops a correction of Chinese input', () => {
    const turn = buildTestTurn({ correction, inputLanguage: 'chinese' }, { text: '我要袋子' });
    expect(turn.correction).toBeNull();
  });

  it.each([' ', '请给我袋子。', 'fukuro o kudasai'])('drops the better line "%s"', (better) => {
    expect(buildTestTurn({ correction: { ...correction, better } }).correction).toBeNull();
  });
});

describe('readings', () => {
  it('keeps a reading that aligns', () => {
    expect(buildTestTurn({}).replyKana).toBe(VALID_OUTPUT.replyKana);
  });

  it('omits each reading that does not align, and keeps its line', () => {
    const kana = 'こんにちは';
    const turn = buildTestTurn({
      replyKana: kana,
      correction: { ...correction, betterKana: kana },
      hint: { ja: '袋をください。', kana, zh: '请给我袋子。' },
    });
    expect(turn).toMatchObject({
      replyKana: null,
      correction: { better: correction.better, betterKana: null },
      hint: { ja: '袋をください。', kana: null },
    });
  });
});

describe('input languages', () => {
  it("adds the preview's hint when the model gives none for Chinese", () => {
    expect(buildTestTurn({ inputLanguage: 'chinese' }).hint?.ja).toBe('はい、一枚お願いします。');
  });

  it("replaces a hint that is not Japanese with the preview's", () => {
    const hint = { ja: '请给我袋子。', kana: '', zh: '袋をください。' };
    expect(buildTestTurn({ inputLanguage: 'chinese', hint }).hint?.ja).toBe(
      'はい、一枚お願いします。',
    );
  });

  it('keeps a transliteration only for romaji', () => {
    expect(buildTestTurn({ transliteratedInput: 'いりません' }).transliteratedInput).toBeNull();
  });
});
