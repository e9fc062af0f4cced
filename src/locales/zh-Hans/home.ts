import type { home as english } from '../en/home';

export const home: typeof english = {
  title: '练舞',
  compare: '对比',
  hints: {
    compare: '把你的视频和原版对齐到同一拍',
    learn: '分段循环、慢放、跟跳录制',
  },
  learn: '学舞',
  settings: '设置',
  recent: '最近',
  empty: '还没有练习记录，从「对比」或「学舞」开始吧。',
  untitled: '{{day}}的练习',
  today: '今天 {{time}}',
  rename: '重命名',
  deleteTitle: '删除这条记录？',
  deleteBody: '将删除「{{title}}」。你的视频不会被删除。',
  tip: '向左滑动可删除记录，长按可重命名。',
};
