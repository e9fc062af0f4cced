import type { media as english } from '../en/media';

export const media: typeof english = {
  missing: '视频已丢失，请重新选择',
  unavailable: '无法打开这个视频',
  errors: {
    empty: '这个文件是空的，可能还没下载完。',
    notVideo: '这个文件不是视频。如果是下载的，可能下载失败了。',
    damaged: '视频已损坏或不完整，请重新保存或下载。',
    soundOnly: '这个文件只有声音，没有画面。请选择视频。',
    unsupportedCodec: '这里无法播放该视频的格式（{{detail}}）。请转存为 H.264 或“兼容性最佳”。',
    tooLong: '视频超过 {{hours}} 小时，请先剪短。',
    missing: '视频已被删除或移动。这条记录的其他内容都还在。',
    denied: '需要访问照片图库才能打开你的视频。视频不会离开本机。',
    inCloud: '视频在 iCloud 中，暂时无法下载。请联网后重试。',
    storageFull: '存储空间不足，无法打开这个视频。',
    decodeFailed: '无法读取这个视频，文件可能已损坏。',
  },
};
