import type { ReactElement } from 'react';
import { colors } from '../../../constants/theme';
import { AppText } from '../AppText/AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="section" role="heading" color={colors.textSecondary}>
      {title}
    </AppText>
  );
}
