import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  action: '同步',
  listening: '正在听两段视频的音乐…',
  searching: '正在搜索整段视频… {{percent}}%',
  sure: {
    strong: '已对齐：非常吻合',
    good: '已对齐：比较吻合',
    fair: '大致对齐，请再看一眼确认',
  },
  noMatch: '没找到明确的对齐位置，请手动微调',
  repeats: '音乐有 {{total}} 处都对得上，请逐个查看。',
  candidate: '第 {{index}} 处，共 {{total}} 处',
  previous: '上一处',
  next: '下一处',
  failed: '无法读取声音，请手动微调',
  noAudio: '视频 {{pane}} 没有声音，无法自动同步。请用微调按钮对齐。',
  drag: '拖动 B 这一行来对齐节拍',
  strip: 'A 和 B 的节拍',
  wide: '搜索整段视频',
  undo: '撤销',
  close: '收起节拍',
};
