import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { sizes } from '../../../constants/theme';

interface IconProps {
  icon: LucideIcon;
  color: string;
  size?: number;
  isFilled?: boolean;
}

/** Memoised, because a Lucide icon rebuilds its SVG elements on each render of its parent. */
export const Icon = memo(function IconContent({
  icon: Glyph,
  color,
  size = sizes.icon,
  isFilled = false,
}: IconProps): ReactElement {
  return <Glyph size={size} color={color} fill={isFilled ? color : 'none'} />;
});
