export const BOOTSTRAP_STRINGS = {
  uiLabels: { back: '返回', close: '关闭', clear: '清除' },
  tabs: { Home: '首页', Levels: '关卡', Profile: '我的' },
  crashTitle: '小橘摔了一跤',
  crashBody: '这个页面出了点问题。\n你的进度和对话都还在。',
  crashAction: '回到首页',
} as const;
