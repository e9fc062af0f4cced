/** The spacing of the path's control points. Steps within it are the dancer's, not the camera's. */
export const KNOT_MS = 400;

/** How many knots the camera sees when it decides on a move. */
export const HORIZON_KNOTS = 7;

/** Frames more than this far beyond a moment have no effect on its view. */
export const CAMERA_LOOK_AHEAD_MS = 4000;
