export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle of whole pixels in the viewport. */
export interface Region extends Size {
  left: number;
  top: number;
}
