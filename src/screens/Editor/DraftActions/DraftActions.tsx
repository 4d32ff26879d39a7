import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Icon } from '../../../components/ui/Icon/Icon';
import {
  SpringPressable,
  type SpringPressableProps,
} from '../../../components/ui/SpringPressable/SpringPressable';
import { EMPTY_DRAFT } from '../../../constants/storedDefaults';
import { colors } from '../../../constants/theme';
import { isDraftEmpty } from '../../../store/draftContent';
import { useDraftStore } from '../../../store/draftStore';
import { replaceDraftWithUndo } from '../replaceDraftWithUndo';
import { styles } from './DraftActions.style';

const ICON_SIZE = 15;
/** Both buttons and the field's label share one row of the narrowest screen. */
const MAX_FONT_SCALE = 1.15;

interface TextButtonProps extends SpringPressableProps {
  icon: LucideIcon;
  label: string;
  color: string;
}

function TextButton({ icon, label, color, ...pressableProps }: TextButtonProps): ReactElement {
  return (
    <SpringPressable pressedScale={0.94} {...pressableProps} style={styles.button}>
      <Icon icon={icon} size={ICON_SIZE} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

export const DraftActions = memo(function DraftActionsContent(): ReactElement {
  const navigation = useNavigation();
  const canClear = useDraftStore(state => !isDraftEmpty(state.draft));

  function openGenerator(): void {
    Keyboard.dismiss();
    navigation.navigate('Generator');
  }

  return (
    <>
      {canClear && (
        <TextButton
          icon={Eraser}
          label="Clear"
          aria-label="Clear draft"
          color={colors.textSecondary}
          onPress={() => replaceDraftWithUndo(EMPTY_DRAFT, 'Draft cleared.')}
        />
      )}
      <TextButton
        icon={WandSparkles}
        label="Generator"
        color={colors.info}
        onPress={openGenerator}
      />
    </>
  );
});
