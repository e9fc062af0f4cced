export interface Point {
  x: number;
  y: number;
}

export interface Size {
  w: number;
  h: number;
}

/**
 * Boxes and views are in frame space: fractions of the upright, unmirrored frame from its top-left
 * corner. A view may reach beyond 0–1, where the pane shows black.
 */
export interface Rect extends Point, Size {}
