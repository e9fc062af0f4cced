export const setup = {
  video: 'Video {{pane}}',
  holds: {
    A: 'The reference',
    B: 'Your take',
  },
  choose: 'Choose a video',
  opening: 'Opening…',
  noSound: 'No sound',
  start: 'Start',
  sample: 'Try the sample',
  sampleNames: {
    reference: 'Sample dance',
    take: 'Sample take',
  },
  tip: 'Pick two videos with the same music. They needn’t start at the same moment.',
};
