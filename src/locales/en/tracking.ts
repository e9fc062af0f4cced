export const tracking = {
  draw: 'Draw a box round a dancer',
  addInTrack: 'Draw a box in Track to focus on a dancer',
  finding: 'Finding the dancer…',
  unsure: 'Not sure who to follow — draw a box',
  proposed: 'Following this dancer — draw a box to change',
  catchingUp: 'Catching up…',
  lost: 'Lost the dancer — draw the box again',
  failed: 'Couldn’t read this part of the video',
  oneAtATime: 'Pro follows a dancer in each video',
  progress: 'Tracking {{pane}}',
};
