import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SaveSheet } from '../../components/SaveSheet/SaveSheet';
import { AppText } from '../../components/ui/AppText/AppText';
import { Icon } from '../../components/ui/Icon/Icon';
import { SpringPressable } from '../../components/ui/SpringPressable/SpringPressable';
import { colors, maxFontScales } from '../../constants/theme';
import { formatSharedText } from '../../engine/sharing/formatSharedText';
import { useServices } from '../../hooks/useServices';
import { blockSecondTap } from '../../store/doubleTapStore';
import type { Trick } from '../../store/trickLookup';
import type { TrickReference } from '../../types/trick';
import { showErrorToast } from '../../utils/showToast';
import { styles } from './Animation.style';
import { useEditAction } from './useEditAction';
import { useSaveAction } from './useSaveAction';

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ActionButton({ icon, label, onPress }: ActionButtonProps): ReactElement {
  return (
    <SpringPressable pressedScale={0.92} style={styles.action} onPress={onPress}>
      <Icon icon={icon} color={colors.text} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.actionLabel}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

export function TrickActions({
  reference,
  trick,
}: {
  reference: TrickReference;
  trick: Trick;
}): ReactElement {
  const navigation = useNavigation();
  const { sharer, haptics } = useServices();
  const editAction = useEditAction(trick);
  const saveAction = useSaveAction(reference, trick);
  const [isChoosingList, setIsChoosingList] = useState(false);

  async function shareTrick(): Promise<void> {
    blockSecondTap();
    try {
      await sharer.shareText(formatSharedText(trick));
    } catch {
      const retryAction = { label: 'Retry', onPress: shareTrick };
      showErrorToast(haptics, 'The trick could not be shared.', retryAction);
    }
  }

  return (
    <View style={styles.actions}>
      <ActionButton
        icon={ListChecks}
        label="Practice steps"
        onPress={() => navigation.navigate('Practice', reference)}
      />
      <ActionButton icon={Pencil} label={editAction.label} onPress={editAction.onPress} />
      <ActionButton icon={ListPlus} label="Save to list" onPress={() => setIsChoosingList(true)} />
      <ActionButton icon={Share2} label="Share" onPress={shareTrick} />
      <SaveSheet isOpen={isChoosingList} {...saveAction} onClose={() => setIsChoosingList(false)} />
    </View>
  );
}
