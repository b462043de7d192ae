/** Chinese words that travellers use interchangeably, while a translation uses only one. */
const SYNONYM_GROUPS = [
  ['厕所', '洗手间', '卫生间'],
  ['出租车', '的士', '计程车', '打车'],
  ['公交', '巴士', '大巴'],
  ['电车', '地铁', '火车'],
  ['站台', '月台'],
  ['换乘', '转车'],
  ['酒店', '宾馆', '旅馆'],
  ['结账', '买单', '付款', '付钱'],
  ['多少钱', '价格', '价钱'],
  ['小票', '收据', '发票'],
  ['袋子', '购物袋', '塑料袋'],
  ['打包', '外带', '带走'],
  ['预约', '预订', '预定'],
  ['拍照', '照相'],
  ['药店', '药房'],
  ['医生', '大夫'],
  ['中文', '汉语', '普通话'],
  ['疼', '痛'],
];

/** Returns `text` followed by its variants, each with one word replaced by a synonym. */
export function expandSynonyms(text: string): string[] {
  const variants = SYNONYM_GROUPS.flatMap((group) => {
    const word = group.find((synonym) => text.includes(synonym));
    return word === undefined ? [] : group.map((synonym) => text.replace(word, synonym));
  });
  return [...new Set([text, ...variants])];
}
