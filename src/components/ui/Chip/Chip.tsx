import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { SpringPressable, type SpringPressableProps } from '../SpringPressable/SpringPressable';
import { styles } from './Chip.style';

const CHECK_SIZE = 15;

interface ChipProps extends SpringPressableProps {
  label: string;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isChecked?: boolean;
}

export function Chip({ label, isChecked, style, ...pressableProps }: ChipProps): ReactElement {
  return (
    <SpringPressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      pressedScale={0.94}
      {...pressableProps}
      style={[styles.chip, isChecked && styles.checked, style]}
    >
      {isChecked && <Icon icon={Check} size={CHECK_SIZE} color={colors.text} />}
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}
