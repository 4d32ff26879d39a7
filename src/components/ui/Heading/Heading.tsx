import type { ComponentProps, ReactElement } from 'react';
import { AppText, MAX_TITLE_FONT_SCALE } from '../AppText/AppText';

/** The title of a screen, sheet, dialog or empty state. */
export function Heading(textProps: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="heading"
      role="heading"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      {...textProps}
    />
  );
}
