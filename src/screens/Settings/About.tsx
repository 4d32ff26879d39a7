import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { Icon } from '../../components/ui/Icon/Icon';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { Sheet } from '../../components/ui/Sheet/Sheet';
import { colors } from '../../constants/theme';
import { LicenceList } from './LicenceList';
import { styles } from './Settings.style';

const PARAGRAPHS = [
  'Throwlight works offline. Your tricks, lists and progress stay on this phone.',
  'The JuggleMaster classics come from the repertoire of Ken Matsuoka’s JuggleMaster. Their movements were written anew for this app.',
  'The notation for bounces, passing, hands and bodies follows Juggling Lab, so patterns written there work here.',
];

export const About = memo(function AboutContent(): ReactElement {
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
        trailing={<Icon icon={ChevronRight} color={colors.textSecondary} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title="Licences" onClose={() => setIsSheetOpen(false)}>
        <LicenceList />
      </Sheet>
    </Card>
  );
});
