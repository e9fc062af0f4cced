import type { learn as english } from '../en/learn';

export const learn: typeof english = {
  video: '视频',
  holds: '要学的舞',
  setupTip: '任何舞蹈视频都可以。慢放、镜像、循环难点，一段一段扒下来。',
  mirror: '镜像',
  rewind: '后退 {{seconds}} 秒',
  tip: '用起点、终点框出难点，再点「+ 片段」。',
  info: {
    title: '学舞',
    loop: '「起点」和「终点」在当前位置打点。打开「循环」，就能用任意速度反复练这一段。',
    slots: '「+ 片段」保存框出的这一段。轻点片段开始循环，长按可重命名或删除。',
    mirror: '「镜像」把画面左右翻转，就像在舞房对着镜子跟跳。双指捏合可缩放。',
    camera: '「相机」用来跟跳录制：在播放视频的同时录下你的动作，只保存你自己的画面。',
  },
  slots: {
    add: '+ 片段',
    empty: '保存的片段会显示在这里',
    defaultName: '片段 {{number}}',
    hint: '循环这一段。长按可重命名或删除。',
    edit: '重命名或删除',
    problems: {
      unmarked: '先设好起点和终点，再保存片段。',
      tooShort: '起点和终点至少要相隔 {{seconds}} 秒。',
      outside: '这一段超出了视频的长度，请重新设置起点和终点。',
      tooMany: '每个视频最多保存 {{max}} 个片段。长按片段可以删除。',
    },
    unreadable: '片段加载失败，请重新打开这次练习。',
  },
  camera: {
    label: '相机',
    preview: '相机预览',
    record: '录制',
    stop: '停止',
    saving: '正在保存…',
    saved: '已保存相机拍到的视频（不含原版）',
    obstacles: {
      capture: '跟跳录制需要相机和麦克风，才能连同音乐录下你的动作。请在设置中允许，再点「相机」。',
      library: '没有添加到照片图库的权限，录好的视频将无法保存。请在设置中允许，再点「相机」。',
      noCamera: '无法打开相机或麦克风。请关闭正在使用它们的应用，再点「相机」。',
    },
    failures: {
      storageFull: '存储空间已满，视频未能保存。请清理空间后重录。',
      recordFailed: '录制失败，没有保存任何内容。请重录一遍。',
      saveFailed: '视频未能存入照片图库，请重录一遍。',
    },
  },
};
