export { planCamera, planRange } from './planCamera';
export { CAMERA_LOOK_AHEAD_MS } from './timing';
export type { CameraOptions, CameraPath, CameraStyle, TimeRange } from './types';
export { viewAt } from './viewAt';
