import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {
  draw: '框住一位舞者',
  addInTrack: '先在「跟踪」里框住一位舞者',
  finding: '正在寻找舞者…',
  unsure: '不确定该跟谁，请框住一位舞者',
  proposed: '正在跟随这位舞者，重新框选可更换',
  catchingUp: '正在追上进度…',
  lost: '跟丢了，请重新框选',
  failed: '无法读取这一段视频',
  oneAtATime: 'Pro 可同时跟踪两段视频',
  progress: '{{pane}} 的跟踪进度',
};
