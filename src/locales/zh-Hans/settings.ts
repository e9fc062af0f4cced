import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '设置',
  getPro: '升级 Pro',
  proOffer: '叠影、自动缩放、增强跟踪',
  proActive: 'Pro 已开通',
  proThanks: '全部功能已解锁，离线也能用',
  language: '语言',
  languages: { system: '跟随系统', en: 'English', 'zh-Hans': '简体中文' },
  autoTips: '自动提示',
  autoTipsDetail: '第一次进入页面时显示一条提示',
  countdown: '倒计时',
  countdownDetail: '跟跳录制开始前的准备时间',
  manage: '管理订阅',
  privacy:
    '你的视频不会被上传或分享。所有处理都在本机完成，应用不收集你的任何数据。付款完全由商店处理。',
};
