import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../../components/Thumbnail/Thumbnail';
import { AppText } from '../../../components/ui/AppText/AppText';
import { PressableCard } from '../../../components/ui/Card/Card';
import { colors, maxFontScales } from '../../../constants/theme';
import { getCategoryTricks } from '../../../data/catalogQueries';
import type { Category } from '../../../types/catalog';
import { formatCount } from '../../../utils/formatCount';
import { styles, THUMBNAIL_SIZE } from './CategoryCard.style';
import { CATEGORY_COVERS } from './categoryCovers';

export function CategoryCard({ category }: { category: Category }): ReactElement {
  const navigation = useNavigation();
  const { trick, gradient } = CATEGORY_COVERS[category.id];
  const trickCount = formatCount(getCategoryTricks(category.id).length, 'trick');
  return (
    <PressableCard
      aria-label={`${category.name}, ${trickCount}`}
      onPress={() => navigation.navigate('Category', { categoryId: category.id })}
      style={[styles.card, { backgroundImage: gradient }]}
    >
      <View style={styles.thumbnail}>
        <Thumbnail trick={trick} size={THUMBNAIL_SIZE} />
      </View>
      <View>
        <AppText variant="row" maxFontSizeMultiplier={maxFontScales.title}>
          {category.name}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {trickCount}
        </AppText>
      </View>
    </PressableCard>
  );
}
