import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors } from '../../../constants/theme';

export const TONES = {
  success: { icon: CircleCheck, color: colors.success },
  warning: { icon: TriangleAlert, color: colors.warning },
  error: { icon: CircleAlert, color: colors.error },
  info: { icon: Info, color: colors.textSecondary },
};

export type Tone = keyof typeof TONES;
