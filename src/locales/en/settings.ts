export const settings = {
  title: 'Settings',
  getPro: 'Get Pro',
  proOffer: 'Ghost, Smart Auto-Zoom and enhanced tracking',
  proActive: 'Pro is active',
  proThanks: 'Every tool is unlocked, offline too',
  language: 'Language',
  languages: { system: 'Follow System', en: 'English', 'zh-Hans': '简体中文' },
  autoTips: 'Auto-tips',
  autoTipsDetail: 'Shown once on each screen',
  countdown: 'Countdown',
  countdownDetail: 'Before a follow-along recording',
  manage: 'Manage Subscription',
  privacy:
    'Your videos are never uploaded or shared. Everything is worked out on this device, and the app collects no data about you. Payments are handled by the store alone.',
};
