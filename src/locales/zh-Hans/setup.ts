import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  video: '视频 {{pane}}',
  holds: {
    A: '原版',
    B: '你的练习',
  },
  choose: '选择视频',
  opening: '正在打开…',
  noSound: '无声音',
  start: '开始',
  sample: '试试示例',
  sampleNames: {
    reference: '示例舞蹈',
    take: '示例练习',
  },
  tip: '选两段配乐相同的视频就行，不用从同一处开始。',
};
