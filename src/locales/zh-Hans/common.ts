import type { common as english } from '../en/common';

export const common: typeof english = {
  back: '返回',
  cancel: '取消',
  save: '保存',
  delete: '删除',
  dismiss: '关闭提示',
  retry: '重试',
  info: '说明',
  guide: '使用指南',
  gotIt: '知道了',
  name: '名称',
  nameLength: '名称需为 1–{{max}} 个字符。',
  messages: '消息',
  openSettings: '前往系统设置',
  seconds: '{{seconds}} 秒',
  saveFailed: '这项更改没能保存。请清理一些存储空间后重试。',
  halt: {
    crashed: '出了点问题，你的练习记录都还在。',
    otherTab: '应用已在另一个标签页中打开。请先关闭那个标签页，再重试。',
    newerData: '你的练习记录由更新版本的应用保存，请更新应用后再打开。没有删除任何内容。',
    unreadable: '暂时无法打开练习记录，但没有删除任何内容。请确认还有可用的存储空间，然后重试。',
  },
};
