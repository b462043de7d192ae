import { FREE_SESSIONS_PER_DAY } from '@tabimikan/core';

export const PAYWALL_STRINGS = {
  title: '出发前，练到会为止',
  lockedSubtitle: `今天的 ${FREE_SESSIONS_PER_DAY} 次免费练习用完了，零点恢复`,
  formatFreeSubtitle: (sessionCount: number) => `今天还能免费练 ${sessionCount} 次，开通后不限次数`,
  benefits: {
    unlimited: '对话练习不限次数',
    repeat: '同一个场景想练几遍都可以',
    restore: '换手机也能恢复，不用注册',
  },
  planGroup: '订阅方案',
  plans: {
    'unlimited.monthly': { name: '按月', period: '月', note: '适合出发前集中练' },
    'unlimited.yearly': { name: '按年', period: '年', note: '适合常去日本的你' },
  },
  formatMonthlyEquivalent: (price: string) => `约 ${price} / 月`,
  formatPeriodPrice: (period: string, price: string) => `每${period} ${price}`,
  formatRenewalSummary: (periodPrice: string) => `${periodPrice}，自动续订，可随时在应用商店取消`,
  renewalTerms: '由应用商店扣款，不续订请至少提前 24 小时取消',
  loadingPlans: '正在获取价格',
  plansUnavailable: { title: '连不上应用商店', message: '暂时看不到价格，请检查网络后再试。' },
  reloadPlans: '重新加载',
  buy: '开通无限练习',
  buying: '正在开通',
  restore: '恢复购买',
  restoring: '正在恢复',
  terms: '使用条款',
  privacy: '隐私政策',
  purchaseErrors: {
    'store-unreachable': '连不上应用商店，购买没有完成，请重试',
    'server-unreachable': '连不上服务器，没有扣款，请稍后再试',
  },
  statuses: {
    pending: {
      title: '等待付款确认',
      body: '应用商店还在等这笔付款获得批准。\n确认后会自动开通，不用再买一次。',
    },
    unverified: {
      title: '已付款，正在确认',
      body: '暂时没能确认这笔订单，不会重复扣款。\n联网后再打开应用，就会自动开通。',
    },
    activated: { title: '无限练习已开通', body: '从现在起，想练几遍就练几遍。' },
    subscribed: { title: '你已开通无限练习', body: '不用再次购买。\n订阅可以在“我的”页面管理。' },
  },
  recheck: '查看是否已开通',
  stillWaiting: '还没有确认，请稍后再看',
  startPractice: '开始练习',
  done: '好的',
} as const;
