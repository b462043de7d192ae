import { FREE_SESSIONS_PER_DAY, MAX_ROLLING_START_COUNT } from '@tabimikan/core';
import type { StackParamList } from '../../platform/routes';
import type { Operator } from '../../platform/services';

export type DocumentId = StackParamList['LegalDocument']['documentId'];

export type Paragraph = string | { term: string; text: string };

interface LegalDocument {
  title: string;
  getSummary(operator: Operator): string;
  getSections(operator: Operator): { heading: string; paragraphs: Paragraph[] }[];
}

/** The retention periods restate the `*_TTL_MS` constants of apps/functions. */
const PRIVACY_POLICY: LegalDocument = {
  title: '隐私政策',
  getSummary: ({ name }) =>
    `旅橘日语由 ${name} 运营。我们不要你的姓名、手机号或邮箱，不放广告，不跟踪你，也不出售数据。`,
  getSections: ({ aiProviderName, supportEmail }) => [
    {
      heading: '留在手机上的',
      paragraphs: [
        '学习进度、小橘的成长值、练习记录、错句本、收藏和设置保存在这台手机上，卸载应用后消失。如果你开启了手机的系统备份，它们会随备份交给 Apple、Google 或手机厂商保存，换机或重装时可能被恢复。我们读不到这些备份。',
        '语音输入只在手机上转成文字，我们不保存也不上传录音。朗读由手机系统的语音引擎完成。',
      ],
    },
    {
      heading: '服务器保存什么，存多久',
      paragraphs: [
        { term: '匿名账号', text: '第一次联网时自动创建，只有一个随机编号，保留到你删除为止。' },
        {
          term: '练习对话',
          text: '你发送的文字、AI 的回复、纠错和成绩，从练习开始算起保留 7 天。',
        },
        {
          term: '举报',
          text: '被举报的那一轮对话和举报原因，保留 30 天，供我们检查。对话和举报到期后自动删除，通常在一天内完成。',
        },
        {
          term: '练习次数',
          text: '免费练习的编号和开始时间，以及最近发送消息的时间，用来计算次数和防止滥用。旧记录随着新的练习清理，其余保留到你删除账号为止。',
        },
        {
          term: '订阅',
          text: '方案、到期时间、应用商店的交易凭证，以及共用这份订阅的账号编号，保留到你删除账号为止。我们看不到你的银行卡和商店账号。',
        },
        {
          term: '运行日志',
          text: '请求时间、IP 地址、设备和系统类型、场景、对话轮次、AI 用量和错误类型，用来排查故障，保留 30 天。日志里没有你发送的文字和购买凭证。',
        },
      ],
    },
    {
      heading: '谁会处理这些数据',
      paragraphs: [
        {
          term: aiProviderName,
          text: '经你同意后，我们把场景设定和这次练习的对话发给它，用来生成回复和点评，不附带你的匿名编号。它是否留存、存多久，以它的政策为准。请不要输入真实的护照号、住址等个人信息。',
        },
        {
          term: 'Google Firebase',
          text: '提供匿名账号、服务器和数据库。练习请求在日本东京处理，数据保存在中国大陆境外。Google 会为防止滥用记录 IP 地址，已删除的数据也要过一段时间才会从它的备份中清除。',
        },
        { term: 'App Store 或 Google Play', text: '处理付款。我们向它查询你的订阅是否有效。' },
      ],
    },
    {
      heading: '你可以做什么',
      paragraphs: [
        '在“我的 → 隐私与数据”里，你可以随时撤回对 AI 练习的同意，或删除匿名账号和服务器上的对话、举报、练习次数和订阅记录。卸载应用不会删除这些数据。',
        '删除账号后，日志仍按期限到期。账号编号的摘要（哈希值）会再保留 2 小时，用来拒绝旧账号的请求，随后自动删除，通常在一天内完成。订阅过的话，一条不含账号编号的交易摘要会长期保留。同一份订阅还在别的设备上使用时，交易凭证会为那些设备保留。',
        '删除账号不会取消订阅：仍然有效的订阅会关联到新的匿名账号。手机上的学习记录可以用“重置学习进度”清除。',
      ],
    },
    {
      heading: '未成年人',
      paragraphs: ['未满 14 周岁，请在监护人同意和陪同下使用。'],
    },
    {
      heading: '联系我们',
      paragraphs: [`想查询数据或有疑问，请附上账号编号，写信到 ${supportEmail}。`],
    },
  ],
};

const TERMS_OF_USE: LegalDocument = {
  title: '使用条款',
  getSummary: ({ name }) =>
    `旅橘日语是 ${name} 提供的日语会话练习应用。使用它，即表示你同意下面的条款。`,
  getSections: ({ supportEmail }) => [
    {
      heading: '免费使用',
      paragraphs: [
        `预习、复习和常用句不限次数。对话练习每天免费 ${FREE_SESSIONS_PER_DAY} 次，开始就算一次，按手机的当地时间在零点恢复。因连续回复失败而中止的练习会退还次数。`,
        `为防止滥用，任意 24 小时内最多开始 ${MAX_ROLLING_START_COUNT} 次免费练习，退还或重置的也算在内。`,
      ],
    },
    {
      heading: '无限练习订阅',
      paragraphs: [
        '订阅分按月和按年两种，订阅期内对话练习不限次数。价格以购买页面显示的应用商店价格为准，确认购买后从你的商店账号扣款。',
        '订阅会自动续订。不想续订，请至少在到期前 24 小时到应用商店取消，取消后仍可用到本期结束。卸载应用、重置进度或删除账号都不会取消订阅。',
        '退款由应用商店按它的规则处理，退款后无限练习随之结束。',
        '换手机或重装后，用同一个商店账号点“恢复购买”即可。一份订阅供最近使用它的 5 次安装共用，不能在 App Store 和 Google Play 之间转移。',
      ],
    },
    {
      heading: '内容可能有错',
      paragraphs: [
        '场景和例句由 AI 模型编写，回复、评分和纠错由 AI 即时生成，仅供学习。它们不是法律、医疗或出入境建议。在日本遇到紧急情况，请拨打 110（报警）或 119（火警、急救）。',
        '看到错误或令人不适的回复，可以在那条回复下举报。',
      ],
    },
    {
      heading: '使用规则',
      paragraphs: [
        '应用供你个人学习使用。请不要用它生成违法或伤害他人的内容，也不要用程序批量调用或绕过次数限制。发送过快时，我们会暂时限速。',
      ],
    },
    {
      heading: '网络和数据',
      paragraphs: [
        '对话练习和购买需要联网，并依赖 Google 的服务，在中国大陆的网络下可能无法使用。订阅前，请先用免费次数确认能正常练习。',
        '学习进度只保存在手机和它的系统备份里，我们无法替你找回。',
      ],
    },
    {
      heading: '联系我们',
      paragraphs: [`条款有变化时，会随应用更新显示在这里。有疑问请写信到 ${supportEmail}。`],
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<DocumentId, LegalDocument> = {
  privacy: PRIVACY_POLICY,
  terms: TERMS_OF_USE,
};
