import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { colors } from '../../constants/theme';
import { LICENCE_GROUPS } from './licences';
import { styles } from './Settings.style';

export function LicenceList(): ReactElement[] {
  return LICENCE_GROUPS.map(({ licence, ownersByWork, terms }) => (
    <View key={licence} style={styles.licenceGroup}>
      <AppText variant="section" role="heading" color={colors.accent}>
        {licence}
      </AppText>
      {Object.entries(ownersByWork).map(([work, owner]) => (
        <View key={work} accessible>
          <AppText variant="row">{work}</AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            {owner}
          </AppText>
        </View>
      ))}
      {terms?.map(paragraph => (
        <AppText key={paragraph} variant="detail" color={colors.textSecondary}>
          {paragraph}
        </AppText>
      ))}
    </View>
  ));
}
