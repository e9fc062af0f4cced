import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  videoA: '视频 A',
  videoB: '视频 B',
  reference: '原版',
  take: '你的练习',
  choose: '选择视频',
  opening: '正在打开…',
  noSound: '无声音',
  start: '开始',
  sample: '试试示例',
  sampleNames: {
    reference: '示例舞蹈',
    take: '示例练习',
  },
  private: '视频只在本机处理，不会上传。',
  tip: '选两段配乐相同的视频就行，不用从同一处开始。',
};
