import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';

/** Two balls on the floor, and a third that bounces away from them. */
export function DroppedBalls(): ReactElement {
  return (
    <Svg width="80%" height="80%" viewBox="0 0 96 96" fill="none" strokeLinecap="round">
      <Path d="M8 80H88" stroke={colors.borderStrong} strokeWidth={3} />
      <Path
        d="M14 16Q44 14 55 76Q61 52 70 45"
        stroke={colors.textSecondary}
        strokeWidth={2.5}
        strokeDasharray="0.1 6.5"
      />
      <Circle cx={18} cy={70} r={8.5} fill={colors.info} />
      <Circle cx={37} cy={70} r={8.5} fill={colors.error} />
      <Circle cx={79} cy={39} r={8.5} fill={colors.accent} />
    </Svg>
  );
}
