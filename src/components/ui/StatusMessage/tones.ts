import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { colors } from '../../../constants/theme';

export const TONES = {
  success: { icon: CircleCheck, color: colors.success },
  error: { icon: CircleAlert, color: colors.error },
  info: { icon: Info, color: colors.textSecondary },
};

export type Tone = keyof typeof TONES;
