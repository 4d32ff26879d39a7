import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PatternPreview } from '../../../components/canvas/PatternPreview';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { IconBubble } from '../../../components/ui/IconBubble/IconBubble';
import { colors, maxFontScales } from '../../../constants/theme';
import { suggestSiteswaps } from '../../../engine/notation/suggestSiteswaps';
import { STARTER_SITESWAPS } from '../examples';
import type { DraftAnalysis } from '../useDraftAnalysis';
import { getChangeExcerpt } from './getChangeExcerpt';
import { PatternTiles, type PatternTile } from './PatternTiles';
import { styles } from './PreviewPanel.style';

const MIN_ILLUSTRATED_HEIGHT = 110;

const STARTER_TILES = STARTER_SITESWAPS.map(siteswap => createTile(siteswap, siteswap));

interface PreviewPanelProps {
  analysis: DraftAnalysis;
  height: number;
}

function createTile(typedText: string, siteswap: string): PatternTile {
  return { siteswap, ...getChangeExcerpt(typedText, siteswap) };
}

function PanelContent({ analysis, height }: PreviewPanelProps): ReactElement {
  const { siteswap, siteswapError, timeline } = analysis;
  const suggestionTiles = useMemo(
    () => (siteswapError ? suggestSiteswaps(siteswap) : []).map(text => createTile(siteswap, text)),
    [siteswapError, siteswap],
  );
  if (timeline) {
    return <PatternPreview timeline={timeline} />;
  }
  if (siteswapError?.code === 'empty') {
    return (
      <PatternTiles title="Start with one of these" tiles={STARTER_TILES} panelHeight={height} />
    );
  }
  if (suggestionTiles.length > 0) {
    return <PatternTiles title="Did you mean" tiles={suggestionTiles} panelHeight={height} />;
  }
  return (
    <View style={styles.centered}>
      {height >= MIN_ILLUSTRATED_HEIGHT && (
        <IconBubble icon={EyeOff} color={colors.textSecondary} />
      )}
      <AppText
        variant="detail"
        color={colors.textSecondary}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.message}
      >
        {`Finish the ${siteswapError ? 'pattern' : 'coordinates'} to watch it.`}
      </AppText>
    </View>
  );
}

/** The animation while the draft is valid, and patterns to tap while it is not. */
export const PreviewPanel = memo(function PreviewPanelContent(
  props: PreviewPanelProps,
): ReactElement {
  return (
    <Card style={[styles.panel, { height: props.height }]}>
      <PanelContent {...props} />
    </Card>
  );
});
