export const tracking = {
  draw: 'Draw a box round a dancer',
  addInTrack: 'Draw a box in Track to focus on a dancer',
  finding: 'Finding the dancer…',
  unsure: 'Who is dancing? Draw a box in Track',
  proposed: 'Following this dancer · change in Track',
  catchingUp: 'Catching up…',
  lost: 'Lost the dancer — draw the box again',
  failed: 'Couldn’t read this part of the video',
  oneAtATime: 'Pro follows a dancer in each video',
  progress: 'Tracking {{pane}}',
  pick: 'Follow the main dancer',
  size: 'Dancer size',
};
