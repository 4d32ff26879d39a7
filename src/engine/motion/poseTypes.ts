import type { Vector3 } from '../math/vector';

/** The position and orientation of a juggler's body. */
export interface BodyPlacement {
  /** The point on the floor under the pelvis; z is the offset from the normal standing height. */
  position: Vector3;
  /** Radians. 0 faces +y, and positive turns anticlockwise seen from above. */
  angle: number;
}

export interface JugglerPose {
  body: BodyPlacement;
  /** The centre of a single held prop. */
  leftHand: Vector3;
  rightHand: Vector3;
  leftElbow: Vector3;
  rightElbow: Vector3;
  leftShoulder: Vector3;
  rightShoulder: Vector3;
}

export interface Pose {
  /** An index is the same prop at every time. */
  propPositions: Vector3[];
  jugglerPoses: JugglerPose[];
}
