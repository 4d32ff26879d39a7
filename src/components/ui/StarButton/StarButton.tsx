import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { colors } from '../../../constants/theme';
import { IconButton, type IconButtonProps } from '../IconButton/IconButton';

interface StarButtonProps {
  trickName: string;
  isStarred: boolean;
  onPress: () => void;
  variant?: IconButtonProps['variant'];
}

export function StarButton({
  trickName,
  isStarred,
  onPress,
  variant = 'plain',
}: StarButtonProps): ReactElement {
  return (
    <IconButton
      icon={Star}
      label={`${isStarred ? 'Unstar' : 'Star'} ${trickName}`}
      variant={variant}
      color={isStarred ? colors.accent : colors.textSecondary}
      isIconFilled={isStarred}
      onPress={onPress}
    />
  );
}
