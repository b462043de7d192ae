import type { HelpTopic } from './speech.context';

export interface HelpText {
  title: string;
  message: string;
  steps: Record<'ios' | 'android', readonly string[]>;
  note: string;
}

export const HELP_TEXTS: Record<HelpTopic, HelpText> = {
  'no-voice': {
    title: '先装一个日语语音',
    message: '这台手机还不会读日语。\n装好后不联网也能听。',
    steps: {
      ios: [
        '打开“设置”，进入“辅助功能”',
        '在“朗读内容”或“阅读与朗读”里点“声音”',
        '选“日语”，下载任意一个声音',
      ],
      android: [
        '打开“设置”，搜索“文字转语音”',
        '点首选引擎旁的设置，选“安装语音数据”',
        '下载“日语”；没有日语，就先装一个支持日语的引擎',
      ],
    },
    note: '暂时不装也行，可以照着假名读。',
  },
  'permission-denied': {
    title: '还不能用麦克风',
    message: '允许后就能开口练。\n声音只在这台手机上转成文字。',
    steps: {
      ios: ['点下面的“去设置”', '打开“麦克风”，再回来点话筒'],
      android: ['点下面的“去设置”，进入“权限”', '允许使用“麦克风”，再回来点话筒'],
    },
    note: '不想开口的时候，打字也一样能练。',
  },
  unavailable: {
    title: '手机还听不懂日语',
    message: '为了不上传你的声音，\n需要手机自带的离线日语识别。',
    steps: {
      ios: [
        '打开“设置”，进入“通用”里的“键盘”',
        '添加日语键盘，并打开“启用听写”',
        '连上无线网络，等日语下载好再试',
      ],
      android: [
        '确认系统是 Android 13 或更新版本',
        '打开“设置”，搜索“语音识别”',
        '在设备端识别里下载“日语”，再回来试',
      ],
    },
    note: '也可以用键盘上的话筒听写，或打字。',
  },
};

export const SPEECH_STRINGS = {
  speak: '朗读',
  speakHint: '再点一次可以慢速听',
  speakSlowly: '慢速朗读',
  slowBadge: '慢',
  stop: '停止朗读',
  playbackFailed: '没能读出来，请检查日语语音',
  viewHelp: '查看',
  noSpeech: '没听到声音，靠近一点再说一次',
  interrupted: '录音被打断了，请再说一次',
  recheckVoice: '装好了，再检查',
  voiceStillMissing: '还没找到日语语音。等下载完成再试，或重新打开应用。',
  voiceFound: '日语语音装好了，再点一次就能听',
  openSettings: '去设置',
  later: '以后再说',
  acknowledge: '知道了',
} as const;
