import type { ComponentProps, ReactElement } from 'react';
import { maxFontScales } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';

/** The title of a screen, sheet, dialog or empty state. */
export function Heading(textProps: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="heading"
      role="heading"
      maxFontSizeMultiplier={maxFontScales.title}
      {...textProps}
    />
  );
}
