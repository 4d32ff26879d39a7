import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeDifficulty } from '../../components/DifficultyMeter/DifficultyMeter';
import { SiteswapText } from '../../components/SiteswapText/SiteswapText';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { IconBubble } from '../../components/ui/IconBubble/IconBubble';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';
import { colors } from '../../constants/theme';
import type { AnimatedTrick } from '../../engine/analyzeTrick';
import { findCatalogOriginal, type Trick } from '../../store/trickLookup';
import { StartingProps } from './StartingProps';
import { ThrowGuide } from './ThrowGuide';
import { styles } from './TrickInfo.style';

export function TrickInfo({
  trick,
  animatedTrick,
}: {
  trick: Trick;
  animatedTrick: AnimatedTrick;
}): ReactElement {
  const { playbackFactor } = animatedTrick.timeline;
  // A copy of a catalog trick has no tip or difficulty of its own.
  const catalogTrick = findCatalogOriginal(trick);
  return (
    <View style={styles.content}>
      <View style={styles.section}>
        <SectionTitle title="Siteswap" />
        <SiteswapText siteswap={trick.siteswap} selectable />
        {catalogTrick && (
          <AppText variant="detail" color={colors.textSecondary}>
            {describeDifficulty(catalogTrick.difficulty)}
            {catalogTrick.aliases?.length
              ? ` · Also called ${catalogTrick.aliases.join(', ')}`
              : ''}
          </AppText>
        )}
      </View>
      {trick.description ? <AppText>{trick.description}</AppText> : null}
      {catalogTrick && (
        <Card style={styles.row}>
          <IconBubble icon={Lightbulb} color={colors.accent} />
          <View style={styles.grow}>
            <AppText variant="section" color={colors.accent}>
              Tip
            </AppText>
            <AppText>{catalogTrick.tip}</AppText>
          </View>
        </Card>
      )}
      <StartingProps pattern={animatedTrick.pattern} />
      <ThrowGuide pattern={animatedTrick.pattern} />
      {playbackFactor < 1 && (
        <StatusMessage
          tone="info"
          message={`This pattern is too quick to follow, so 1.0× shows it at ${Math.round(playbackFactor * 100)}% of its real speed.`}
        />
      )}
    </View>
  );
}
