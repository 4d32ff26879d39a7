import { useMemo, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, getThrowColor } from '../../constants/theme';
import { analyzeSiteswap } from '../../engine/notation/analyzeSiteswap';
import { splitNotation, type NotationSpan } from '../../engine/notation/splitNotation';
import { AppText } from '../ui/AppText/AppText';
import { mergeSpans } from './mergeSpans';

/** Exceeds the spans that fit on one line. Each coloured span costs a `Text` component. */
const MAX_SINGLE_LINE_SPAN_COUNT = 60;

interface SiteswapTextProps extends TextProps {
  siteswap: string;
  /** Starts a new line at each `|`. */
  hasLinePerJuggler?: boolean;
}

/** A siteswap with each throw in the colour of its height. Invalid text has no colours. */
export function SiteswapText({
  siteswap,
  hasLinePerJuggler = false,
  ...textProps
}: SiteswapTextProps): ReactElement {
  const spans = useMemo((): NotationSpan[] => {
    const analysis = analyzeSiteswap(siteswap);
    return analysis.isValid ? mergeSpans(splitNotation(analysis.pattern)) : [{ text: siteswap }];
  }, [siteswap]);
  const coloredSpanCount = textProps.numberOfLines === 1 ? MAX_SINGLE_LINE_SPAN_COUNT : Infinity;

  return (
    <AppText variant="notation" color={colors.textSecondary} {...textProps}>
      {spans.map(({ text, height }, spanIndex) =>
        height === undefined || spanIndex >= coloredSpanCount ? (
          text.replace('|', hasLinePerJuggler ? '\n|' : '|')
        ) : (
          <Text key={spanIndex} style={{ color: getThrowColor(height) }}>
            {text}
          </Text>
        ),
      )}
    </AppText>
  );
}
