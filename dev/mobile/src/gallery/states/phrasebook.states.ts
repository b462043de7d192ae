import type { JapaneseLine } from '@tabimikan/core';
import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { GalleryState, StackRoute } from '../gallery-state';
import type { GalleryStep } from '../gallery-step';
import { buildActiveSession, CHECKOUT_ID } from '../sample-data';

const PHRASEBOOK: StackRoute = { name: 'Phrasebook', params: { shouldFocusSearch: false } };
const EMERGENCY: StackRoute = { name: 'Emergency' };

const SHORT_LINE: JapaneseLine = {
  ja: '救急車を呼んでください！',
  kana: 'きゅうきゅうしゃ を よんで ください！',
  zh: '请帮我叫救护车！',
};
const LONG_LINE: JapaneseLine = {
  ja: '返事はあります。息はしていますが、苦しそうです。中国語の通訳をお願いします。',
  kana: 'へんじ は あります。いき は して います が、くるしそう です。ちゅうごくご の つうやく を おねがい します。',
  zh: '有回应。有呼吸，但看起来很难受。请帮我接中文翻译。',
};

function seedBookmarks({ bookmarks, catalog, settings }: Runtime): void {
  settings.changeSettings({ showRomaji: true });
  catalog.getSubScene(CHECKOUT_ID).keyPhrases.slice(0, 4).forEach(bookmarks.toggleBookmark);
}

function createSearchSteps(text: string, expectedText: string): GalleryStep[] {
  return [
    { kind: 'type', text },
    { kind: 'wait-for-text', text: expectedText },
  ];
}

export const PHRASEBOOK_STATES: GalleryState[] = [
  { id: 'phrasebook-pinned', route: PHRASEBOOK },
  {
    id: 'phrasebook-bookmarks',
    route: PHRASEBOOK,
    seedData: seedBookmarks,
    steps: [
      { kind: 'tap', label: '收藏夹' },
      { kind: 'tap', label: '朗读' },
    ],
  },
  { id: 'phrasebook-no-bookmarks', route: PHRASEBOOK, steps: [{ kind: 'tap', label: '收藏夹' }] },
  { id: 'phrasebook-level', route: PHRASEBOOK, steps: [{ kind: 'tap', label: '抵达日本' }] },
  { id: 'phrasebook-later-level', route: PHRASEBOOK, steps: [{ kind: 'tap', label: '便利店' }] },
  { id: 'phrasebook-search', route: PHRASEBOOK, steps: createSearchSteps('fukuro', '找到') },
  { id: 'phrasebook-no-results', route: PHRASEBOOK, steps: createSearchSteps('恐龙', '没找到') },
  { id: 'phrase-display-short', route: { name: 'PhraseDisplay', params: { line: SHORT_LINE } } },
  { id: 'phrase-display-long', route: { name: 'PhraseDisplay', params: { line: LONG_LINE } } },
  {
    id: 'phrase-display-flipped',
    route: { name: 'PhraseDisplay', params: { line: SHORT_LINE } },
    steps: [{ kind: 'tap', label: '倒转给对面看' }],
  },
  { id: 'emergency-phrases', route: EMERGENCY },
  { id: 'emergency-confirm-call', route: EMERGENCY, steps: [{ kind: 'tap', label: '拨打 119' }] },
  {
    id: 'speech-no-voice',
    route: PHRASEBOOK,
    devSettings: { voice: 'missing' },
    steps: [{ kind: 'tap', label: '朗读' }],
  },
  {
    id: 'speech-no-recognizer',
    route: { name: 'Practice' },
    devSettings: { microphone: 'unavailable' },
    seedData({ currentSession, settings }) {
      settings.changeSettings({ hasSeenTypingTip: true });
      currentSession.saveSession(buildActiveSession({ turns: [] }));
    },
    steps: [{ kind: 'tap', label: '语音输入' }],
  },
];
