export const learn = {
  video: 'Video',
  holds: 'The dance to learn',
  setupTip: 'Any dance video will do. You can slow it down, mirror it and loop the hard parts.',
  mirror: 'Mirror',
  rewind: 'Back {{seconds}} s',
  tip: 'Mark a hard part with In and Out, then keep it with + Slot.',
  info: {
    title: 'Learning',
    loop: 'In and Out mark a part at the current position. Loop repeats it, at any speed.',
    slots: '+ Slot keeps the marked part. Tap a slot to loop it; hold it to rename or delete it.',
    mirror: 'Mirror flips the video, so you can follow it as you would in a studio. Pinch to zoom.',
    camera: 'Camera films you while the video plays. Only your own clip is saved.',
  },
  slots: {
    add: '+ Slot',
    empty: 'Saved loops appear here',
    defaultName: 'Slot {{number}}',
    hint: 'Loops this part. Hold to rename or delete.',
    edit: 'Rename or delete',
    problems: {
      unmarked: 'Set In and Out first, then save the slot.',
      tooShort: 'A slot needs at least {{seconds}} s between In and Out.',
      outside: 'That part lies beyond the end of this video. Set In and Out again.',
      tooMany: 'A video holds {{max}} slots at most. Hold a slot to delete it.',
    },
    unreadable: 'Your slots couldn’t be loaded. Open this session again.',
  },
  camera: {
    label: 'Camera',
    preview: 'Camera preview',
    record: 'Record',
    stop: 'Stop',
    saving: 'Saving…',
    saved: 'Saved camera clip (reference not included)',
    obstacles: {
      capture:
        'Follow-along needs the camera and microphone to record you with the music. Allow both in your settings, then tap Camera again.',
      library:
        'Your clip can’t be saved without permission to add to your photo library. Allow that in your settings, then tap Camera again.',
      noCamera:
        'The camera or microphone couldn’t be opened. Close any app that is using them, then tap Camera again.',
    },
    failures: {
      storageFull:
        'Storage is full, so the clip wasn’t saved. Free up some space and record again.',
      recordFailed: 'The recording failed, and nothing was saved. Please record again.',
      saveFailed: 'The clip couldn’t be saved to your photo library. Please record again.',
    },
  },
};
