import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PatternPreview } from '../../components/canvas/PatternPreview';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTrickAnalysis } from '../../hooks/useTrickAnalysis';
import type { TrickPattern } from '../../types/trick';
import { styles } from './Settings.style';

const CASCADE: TrickPattern = { siteswap: '3', handPreset: 'normal' };
/** Fractions of the window's height. */
const HEIGHT_FRACTION = 0.26;
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.14;

export function SettingsPreview(): ReactElement {
  const analysis = useTrickAnalysis(CASCADE);
  const heightFraction = useIsKeyboardVisible() ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION;
  const height = Math.round(useWindowDimensions().height * heightFraction);
  return (
    <View style={[styles.preview, { height }]}>
      {analysis.isValid && <PatternPreview timeline={analysis.timeline} crop="wholeFigure" />}
    </View>
  );
}
