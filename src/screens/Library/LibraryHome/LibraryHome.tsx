import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Star from 'lucide-react-native/icons/star';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Entrance } from '../../../components/ui/Entrance/Entrance';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { colors } from '../../../constants/theme';
import { catalog, getCollectionTricks } from '../../../data/catalogQueries';
import { COLLECTIONS } from '../../../data/collections';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useFavouriteTricks } from '../../../hooks/useFavouriteTricks';
import { formatCount } from '../../../utils/formatCount';
import { CategoryCard } from '../CategoryCard/CategoryCard';
import { PracticeCard } from '../PracticeCard/PracticeCard';
import { ShortcutCard } from '../ShortcutCard/ShortcutCard';
import { styles } from './LibraryHome.style';

const FIRST_CATEGORY_ENTRANCE_INDEX = 2;

function FavouritesShortcut(): ReactElement {
  const navigation = useNavigation();
  const favouriteCount = useFavouriteTricks().length;
  return (
    <ShortcutCard
      icon={Star}
      iconColor={colors.accent}
      isIconFilled
      title="Favourites"
      detail={formatCount(favouriteCount, 'trick')}
      onPress={() => navigation.navigate('Favourites')}
    />
  );
}

function Shortcuts(): ReactElement {
  const navigation = useNavigation();
  const classicCount = getCollectionTricks('jugglemaster').length;
  return (
    <Entrance index={1} style={styles.grid}>
      <FavouritesShortcut />
      <ShortcutCard
        icon={WandSparkles}
        iconColor={colors.info}
        title="Generator"
        detail="Find patterns"
        onPress={() => navigation.navigate('Generator')}
      />
      <ShortcutCard
        icon={Award}
        iconColor={colors.success}
        title={COLLECTIONS.jugglemaster.name}
        detail={`${formatCount(classicCount, 'trick')} from Ken Matsuoka’s simulator`}
        onPress={() => navigation.navigate('Category', { collectionId: 'jugglemaster' })}
      />
    </Entrance>
  );
}

export const LibraryHome = memo(function LibraryHomeContent(): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <PracticeCard />
      <Shortcuts />
      <View style={styles.sectionTitle}>
        <SectionTitle title="Categories" />
      </View>
      <View style={styles.grid}>
        {catalog.categories.map((category, index) => (
          <Entrance
            key={category.id}
            index={FIRST_CATEGORY_ENTRANCE_INDEX + index}
            style={styles.cell}
          >
            <CategoryCard category={category} />
          </Entrance>
        ))}
      </View>
    </ScrollView>
  );
});
