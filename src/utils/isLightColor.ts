import { parseChannels } from '../engine/scene/hslColor';

/** The relative luminance at which black and white text have equal contrast. */
const LUMINANCE_THRESHOLD = 0.179;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
const GAMMA = 2.2;

/** True when dark text has more contrast than white text on `hexColor`, in the form `#RRGGBB`. */
export function isLightColor(hexColor: string): boolean {
  const luminance = parseChannels(hexColor).reduce(
    (sum, channel, index) => sum + CHANNEL_WEIGHTS[index] * channel ** GAMMA,
    0,
  );
  return luminance > LUMINANCE_THRESHOLD;
}
