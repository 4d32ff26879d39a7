import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FavouriteButton } from '../../components/FavouriteButton/FavouriteButton';
import { AppText } from '../../components/ui/AppText/AppText';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Sheet } from '../../components/ui/Sheet/Sheet';
import { colors, maxFontScales } from '../../constants/theme';
import type { PlayerStore } from '../../store/playerStore';
import { formatCount } from '../../utils/formatCount';
import { styles } from './Animation.style';
import { TrickInfo } from './TrickInfo';
import type { PlayedTrick } from './types';
import { ViewOptions } from './ViewOptions';

interface CanvasOverlayProps extends PlayedTrick {
  playerStore: PlayerStore;
}

/** The header, and the View and Info buttons with their sheets. */
export const CanvasOverlay = memo(function CanvasOverlayContent({
  reference,
  trick,
  animatedTrick,
  playerStore,
}: CanvasOverlayProps): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'view' | 'info'>();
  const { balls, period, jugglers } = animatedTrick.pattern;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant="overCanvas"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titleContainer}>
          <AppText
            variant="heading"
            role="heading"
            adjustsFontSizeToFit
            minimumFontScale={0.8}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.title}
          >
            {trick.name}
          </AppText>
          <AppText
            variant="detail"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >{`${formatCount(balls, 'prop')} · period ${period}`}</AppText>
        </View>
        <FavouriteButton reference={reference} trickName={trick.name} variant="overCanvas" />
      </View>
      <View style={styles.sideButtons}>
        <IconButton
          icon={Eye}
          label="View"
          variant="overCanvas"
          style={styles.roundButton}
          onPress={() => setOpenSheet('view')}
        />
        <IconButton
          icon={Info}
          label="Info"
          variant="overCanvas"
          style={styles.roundButton}
          onPress={() => setOpenSheet('info')}
        />
      </View>
      <Sheet isOpen={openSheet === 'view'} title="View" revealsScreen onClose={closeSheet}>
        <ViewOptions playerStore={playerStore} jugglerCount={jugglers} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'info'}
        title={trick.name === trick.siteswap ? 'This pattern' : trick.name}
        onClose={closeSheet}
      >
        <TrickInfo trick={trick} animatedTrick={animatedTrick} />
      </Sheet>
    </>
  );
});
