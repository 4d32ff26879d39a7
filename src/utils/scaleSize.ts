import { Dimensions } from 'react-native';

const DESIGN_WIDTH = 390;
const MAX_SCALED_WIDTH = 480;
const SCALE_WEIGHT = 0.35;

const { width, height } = Dimensions.get('window');
const widthRatio = Math.min(width, height, MAX_SCALED_WIDTH) / DESIGN_WIDTH;

/** Scales `designSize` by a fraction of the ratio between the portrait width and the design's. */
export function scaleSize(designSize: number): number {
  return Math.round(designSize * (1 + (widthRatio - 1) * SCALE_WEIGHT));
}
