import type { JapaneseLine } from '@tabimikan/core';

export const PHRASEBOOK_STRINGS = {
  title: '常用句',
  searchLabel: '搜索常用句',
  searchPlaceholder: '搜中文、日语或罗马字',
  pinnedTab: '听不懂时',
  pinnedTitle: '听不懂就这样说',
  formatBookmarksTab: (count: number) => (count === 0 ? '收藏夹' : `收藏夹 ${count}`),
  bookmarksTitle: '收藏的句子',
  displayTip: '点句子，放大给对方看',
  formatResultsTitle: (count: number) => `找到 ${count} 句`,
  otherSpeaker: '对方会说',
  noBookmarksTitle: '还没有收藏',
  noBookmarksBody: '点句子旁的书签，旅途中离线也能找到。',
  browseLevels: '去挑几句',
  noResultsTitle: '没找到这句话',
  noResultsBody: '换个短一点的词试试：\n“刷卡”、「トイレ」或 sumimasen',
  flip: '倒转给对面看',
  flipBack: '转回来',
} as const;

export const EMERGENCY_STRINGS = {
  title: '紧急求助',
  urgentTab: '呼救和急救',
  phrasesTitle: '你可以这样说',
  purposes: { '119': '急救、火警', '110': '报警、事故' },
  formatCallLabel: (number: string) => `拨打 ${number}`,
  callNote: '在日本免费拨打。只有流量的电话卡可能打不通，请找身边的人或公用电话。',
  formatConfirmTitle: (number: string) => `现在拨打 ${number}？`,
  confirmMessage: '这是真实的紧急电话，不是练习。\n接通后可以先说：',
  confirm: '立即拨打',
  cancel: '取消',
  failureTitle: '电话没有拨出',
  formatFailureMessage: (number: string) =>
    `请用手机拨号盘或公用电话直接拨 ${number}，也可以把这句话给身边的人看：`,
  acknowledge: '知道了',
  interpreterLine: {
    ja: '中国語の通訳をお願いします。',
    kana: 'ちゅうごくご の つうやく を おねがい します。',
    zh: '请帮我接中文翻译。',
  } satisfies JapaneseLine,
  buildCallRequestLine: (number: string): JapaneseLine => ({
    ja: `${number}番に電話してください！`,
    kana: null,
    zh: `请帮我打 ${number}！`,
  }),
} as const;
