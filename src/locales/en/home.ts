export const home = {
  title: 'Dance',
  compare: 'Compare',
  hints: {
    compare: 'Your take beside the reference, in step',
    learn: 'Loop it, slow it down, dance along',
  },
  learn: 'Learn',
  settings: 'Settings',
  recent: 'Recent',
  empty: 'No sessions yet — start Compare or Learn.',
  untitled: 'Practice, {{day}}',
  today: 'Today, {{time}}',
  rename: 'Rename session',
  deleteTitle: 'Delete this session?',
  deleteBody: '“{{title}}” will be removed. Your videos stay where they are.',
  tip: 'Swipe a session left to delete it, or hold it to rename it.',
};
