import type { player as english } from '../en/player';

export const player: typeof english = {
  play: '播放',
  closeMenu: '关闭菜单',
  pause: '暂停',
  position: '进度',
  speed: '速度',
  picture: '画面 {{pane}}',
  toggleControls: '隐藏或显示控件',
  zoom: '{{pane}} 的缩放',
  smartCrop: '智能裁剪 {{pane}}',
  wholeFrame: '完整画面 {{pane}}',
  zoomLimit: 'Pro 可放大到 {{zoom}}×',
  markIn: '起点',
  markOut: '终点',
  clearMarks: '清除',
  loop: '循环',
  loopTooShort: '循环的起点和终点至少要相隔 {{seconds}} 秒。',
  dancerSize: '{{pane}} 的舞者大小',
};
