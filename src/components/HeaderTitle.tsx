import type { ReactElement } from 'react';
import { MAX_HEADER_FONT_SCALE } from '../constants/typography';
import { AppText } from './AppText';
import { screenStyles } from './Screen';

type Props = { title: string; variant: 'title' | 'heading' };

export function HeaderTitle({ title, variant }: Props): ReactElement {
  return (
    <AppText
      role="heading"
      variant={variant}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      style={screenStyles.headerTitle}
    >
      {title}
    </AppText>
  );
}
