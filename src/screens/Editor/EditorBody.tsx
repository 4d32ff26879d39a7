import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FormScrollView } from '../../components/ui/FormScrollView/FormScrollView';
import { DescriptionField } from './DescriptionField';
import { styles } from './Editor.style';
import { EditorFooter } from './EditorFooter';
import { getPreviewHeight } from './getPreviewHeight';
import { HandsSection } from './HandsSection';
import { NameField } from './NameField';
import { PreviewPanel } from './PreviewPanel/PreviewPanel';
import { SiteswapSection } from './SiteswapSection';
import { useDraftAnalysis } from './useDraftAnalysis';

/** Each part is memoised and selects its own fields, so that a keystroke renders only its field. */
export function EditorBody(): ReactElement {
  const analysis = useDraftAnalysis();
  const { fontScale } = useWindowDimensions();
  const [bodyHeight, setBodyHeight] = useState(0);
  const previewHeight = getPreviewHeight(bodyHeight, fontScale);

  return (
    <>
      <View style={styles.body} onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}>
        {previewHeight > 0 && <PreviewPanel analysis={analysis} height={previewHeight} />}
        <FormScrollView contentContainerStyle={styles.form}>
          <SiteswapSection analysis={analysis} />
          <NameField />
          <HandsSection analysis={analysis} />
          <DescriptionField />
        </FormScrollView>
      </View>
      <EditorFooter isPatternValid={analysis.timeline !== undefined} />
    </>
  );
}
