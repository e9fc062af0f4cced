import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  mode: '查看模式',
  modes: {
    zoom: '缩放',
    track: '跟踪',
    focus: '聚焦',
  },
  mirror: '镜像 A',
  ghost: '叠影',
  ghostOpacity: '叠影不透明度',
  autoZoom: '自动缩放',
  needsPro: '需要 Pro',
  units: {
    frame: '帧',
    ms: '毫秒',
  },
  offset: 'B 的偏移',
  more: '更多',
  menu: {
    study: '逐帧与循环',
    beats: '显示节拍',
    sideBySide: '左右并排',
    soundB: '使用 B 的声音',
    replace: '给 B 换一段新视频',
    clearTracks: '清除跟踪目标',
  },
  study: {
    back: '上一帧',
    forward: '下一帧',
  },
  tip: '点「同步」对齐音乐，点画面可隐藏控件。',
  info: {
    title: '对比',
    sync: '「同步」按音乐对齐两段视频，还可以把 B 微调一帧或 100 毫秒。',
    zoom: '缩放：画面会自动裁到舞者身上，也可以双指缩放、拖动调整。',
    track: '跟踪：框住一位舞者即可跟着走。「聚焦」只显示这位舞者。',
    pro: '「叠影」把 B 叠在 A 上。「自动缩放」让两位舞者一样大，双指可调整大小。',
    hide: '点一下画面可隐藏所有控件，方便录屏。',
  },
};
