export { analyseClip } from './analyseClip';
export { matchClips } from './matchClips';
export type { ClipSound, OnsetCurve, SyncResult } from './types';
