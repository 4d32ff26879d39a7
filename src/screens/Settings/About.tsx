import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { Sheet } from '../../components/ui/Sheet/Sheet';
import { colors, sizes } from '../../constants/theme';
import { LICENCE_GROUPS } from './licences';
import { styles } from './Settings.style';

const PARAGRAPHS = [
  'Throwlight works offline. Your tricks, lists and progress stay on this phone.',
  'The JuggleMaster classics come from the repertoire of Ken Matsuoka’s JuggleMaster. Their movements were written anew for this app.',
  'The notation for bounces, passing, hands and bodies follows Juggling Lab, so patterns written there work here.',
];

export function About(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card style={styles.about}>
      <View style={styles.aboutTitle}>
        <AppText variant="heading">Throwlight</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          Version {version}
        </AppText>
      </View>
      {PARAGRAPHS.map(paragraph => (
        <AppText key={paragraph} color={colors.textSecondary} style={styles.aboutText}>
          {paragraph}
        </AppText>
      ))}
      <MenuRow
        icon={Scale}
        label="Licences"
        trailing={<ChevronRight size={sizes.icon} color={colors.textSecondary} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title="Licences" onClose={() => setIsSheetOpen(false)}>
        {LICENCE_GROUPS.map(({ licence, works }) => (
          <View key={licence} style={styles.licenceGroup}>
            <AppText variant="section" role="heading" color={colors.accent}>
              {licence}
            </AppText>
            {Object.entries(works).map(([name, owner]) => (
              <View key={name}>
                <AppText variant="row">{name}</AppText>
                <AppText variant="detail" color={colors.textSecondary}>
                  {owner}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </Sheet>
    </Card>
  );
}
