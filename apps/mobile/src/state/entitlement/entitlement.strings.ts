export const RESTORE_MESSAGES = {
  restored: '已恢复购买，可以无限练习了',
  'nothing-to-restore': '没有找到可恢复的订阅。请确认登录的是购买时的商店账号',
  'store-unreachable': '连不上应用商店，请检查网络后再试',
  'server-unreachable': '暂时连不上服务器，请检查网络后再试',
} as const;
