import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PatternPreview } from '../../../components/canvas/PatternPreview';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { IconBubble } from '../../../components/ui/IconBubble/IconBubble';
import { colors } from '../../../constants/theme';
import { suggestSiteswaps } from '../../../engine/notation/suggestSiteswaps';
import { updateDraft } from '../../../store/draftStore';
import { FIRST_SITESWAPS } from '../examples';
import type { DraftAnalysis } from '../useDraftAnalysis';
import { PatternTiles } from './PatternTiles';
import { styles } from './PreviewPanel.style';

const MIN_ILLUSTRATED_HEIGHT = 110;

interface PreviewPanelProps {
  typedSiteswap: string;
  analysis: DraftAnalysis;
  height: number;
}

function setSiteswap(siteswap: string): void {
  updateDraft({ siteswap });
}

function PanelContent({ typedSiteswap, analysis, height }: PreviewPanelProps): ReactElement {
  const { siteswapAnalysis, timeline } = analysis;
  const { isValid } = siteswapAnalysis;
  const suggestions = useMemo(
    () => (isValid ? [] : suggestSiteswaps(typedSiteswap)),
    [isValid, typedSiteswap],
  );
  if (timeline) {
    return <PatternPreview timeline={timeline} />;
  }
  const isEmpty = !isValid && siteswapAnalysis.error.code === 'empty';
  if (isEmpty || suggestions.length > 0) {
    return (
      <PatternTiles
        title={isEmpty ? 'Start with one of these' : 'Did you mean'}
        siteswaps={isEmpty ? FIRST_SITESWAPS : suggestions}
        panelHeight={height}
        onSelect={setSiteswap}
      />
    );
  }
  return (
    <View style={styles.centered}>
      {height >= MIN_ILLUSTRATED_HEIGHT && (
        <IconBubble icon={EyeOff} color={colors.textSecondary} />
      )}
      <AppText variant="detail" color={colors.textSecondary} style={styles.centeredText}>
        {isValid && !analysis.loopError
          ? 'Finish the coordinates to watch it.'
          : 'Finish the pattern to watch it.'}
      </AppText>
    </View>
  );
}

/** The animation while the draft is valid, and patterns to tap while it is not. */
export function PreviewPanel(props: PreviewPanelProps): ReactElement {
  return (
    <Card style={[styles.panel, { height: props.height }]}>
      <PanelContent {...props} />
    </Card>
  );
}
