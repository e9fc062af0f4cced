export const guide = {
  proTips: 'Pro Tips',
  compare: {
    title: 'Compare',
    steps: [
      { name: 'Choose two videos', text: 'A is the reference and B is your take. Tap Start.' },
      {
        name: 'Sync',
        text: 'Sync lines them up by their music. To fine-tune, nudge B by a frame or {{nudgeMs}} ms. One speed applies to both.',
      },
      {
        name: 'Zoom',
        text: 'Each video is cropped to its dancers. Pinch and drag to frame it your way: up to {{freeZoom}}×, or {{proZoom}}× with Pro. Mirror A flips the reference.',
      },
      {
        name: 'Track and Focus',
        text: 'In Track, draw a box round a dancer and the view follows them. Focus shows only that dancer. If the box flashes, draw it again.',
      },
      {
        name: 'Ghost and Auto-Zoom',
        text: 'With Pro, Ghost lays B over A: slide to blend them, and drag or pinch B into place. Auto-Zoom keeps both dancers the same size as they move.',
      },
    ],
    tips: [
      'Play the music out loud when you film, so that Sync can hear it.',
      'When the music repeats, Sync offers each place that fits. Step through them and keep the one where the moves agree.',
      'Under More, Step and loop goes through a move frame by frame, and Replace B swaps in your next take.',
      'In a formation, draw the box at a moment when your dancer stands clear of the others.',
      'Tap the video to hide every control, then record your screen for a clean comparison clip.',
    ],
  },
  learn: {
    title: 'Learn',
    steps: [
      {
        name: 'Slow it down',
        text: 'Choose one video and a speed. Scrub to any moment, or jump back {{rewindSec}} s to see a move again.',
      },
      {
        name: 'Loop a section',
        text: 'Tap In where the section starts and Out where it ends. Loop turns the repeat on and off.',
      },
      {
        name: 'Keep it as a slot',
        text: 'Tap + Slot to save the section, up to {{slots}} for a video. Tap a slot to loop it; hold it to rename or delete it.',
      },
    ],
    tips: [
      'Turn on Mirror when the teacher faces you, and follow as you would in the studio mirror.',
      'Mark In a count or two early, so that you have time to get set on each repeat.',
    ],
  },
  followAlong: {
    title: 'Follow-along',
    steps: [
      {
        name: 'Open the camera',
        text: 'In Learn, tap Camera, and allow the camera and the microphone.',
      },
      {
        name: 'Place the preview',
        text: 'Drag it out of the way, and pinch to resize it. What it shows is what is saved.',
      },
      {
        name: 'Record',
        text: 'After the countdown, the reference plays and the recording starts. Tap Stop to end both.',
      },
    ],
    tips: [
      'Need time to walk to your spot? Choose a longer countdown in Settings.',
      'Record at 1× without headphones, and Sync can line your clip up with the reference in Compare.',
    ],
  },
  saving: {
    title: 'How saving works',
    steps: [
      {
        name: 'Sessions save themselves',
        text: 'Your sync, framing and slots are kept as you go. Reopen a session from Home, hold it to rename it, or swipe to delete it.',
      },
      {
        name: 'Only your clip is saved',
        text: 'A follow-along goes to your photo library, or to Downloads in a browser. The reference is not merged into it. Leaving the app while recording saves what you have so far.',
      },
      {
        name: 'Your videos stay yours',
        text: 'Nothing is uploaded, and the originals are never changed. Deleting a session leaves its videos where they are.',
      },
    ],
    tips: [
      'Keep the originals in your photo library. If one is deleted, its session asks you to choose it again.',
    ],
  },
};
