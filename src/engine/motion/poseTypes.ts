/** Metres in world space: x sideways, y forward, z up, floor at z = 0. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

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
