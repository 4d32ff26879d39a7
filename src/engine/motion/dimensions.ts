// Lengths are in metres. Heights are above the floor for a juggler at normal standing height.

export const METRES_PER_CENTIMETRE = 0.01;

export const GRAVITY = 9.8;
/** Beats from a catch to the throw that follows it. */
export const DWELL_BEATS = 0.5;
/** The fraction of its vertical speed that a prop keeps in a bounce. */
export const RESTITUTION = 0.9;
export const PROP_RADIUS = 0.035;

export const HAND_REST_HEIGHT = 1.0;
export const SHOULDER_HEIGHT = 1.4;
export const SHOULDER_HALF_WIDTH = 0.19;
/** The torso leans about this height. */
export const HIP_HEIGHT = 0.92;
/** Semi-axes of the elliptical cross-section that the arms stay outside of. */
export const TORSO_HALF_WIDTH = 0.15;
export const TORSO_HALF_DEPTH = 0.1;

export const UPPER_ARM_LENGTH = 0.29;
/** From the elbow to the centre of a held prop. */
export const FOREARM_LENGTH = 0.33;
export const ARM_REACH = UPPER_ARM_LENGTH + FOREARM_LENGTH;
