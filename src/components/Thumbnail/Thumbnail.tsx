import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { TrickPattern } from '../../types/trick';

interface ThumbnailProps {
  trick: TrickPattern;
  size: number;
}

export function Thumbnail({ size }: ThumbnailProps): ReactElement {
  return <Svg width={size} height={size} />;
}
