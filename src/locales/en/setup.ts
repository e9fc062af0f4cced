export const setup = {
  videoA: 'Video A',
  videoB: 'Video B',
  reference: 'The reference',
  take: 'Your take',
  choose: 'Choose a video',
  opening: 'Opening…',
  noSound: 'No sound',
  start: 'Start',
  sample: 'Try the sample',
  sampleNames: {
    reference: 'Sample dance',
    take: 'Sample take',
  },
  private: 'Your videos stay on this device.',
  tip: 'Pick two videos with the same music. They needn’t start at the same moment.',
};
