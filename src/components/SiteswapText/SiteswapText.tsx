import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { AppText } from '../ui/AppText/AppText';

interface SiteswapTextProps extends TextProps {
  siteswap: string;
}

/** A siteswap with each throw in the colour of its height. */
export function SiteswapText({ siteswap, ...textProps }: SiteswapTextProps): ReactElement {
  return (
    <AppText variant="notation" {...textProps}>
      <Text>{siteswap}</Text>
    </AppText>
  );
}
