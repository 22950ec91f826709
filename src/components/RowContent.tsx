import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '../constants/appearance';
import { spacing } from '../constants/layout';
import type { ToneName } from '../constants/theme';
import type { ForegroundTone } from '../hooks/useForegroundColor';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

const MIN_LABEL_WIDTH = 110;

export type RowLabelProps = {
  title: string;
  subtitle?: string | null;
  /** Truncates `subtitle`, for text of any length such as a note. */
  maxSubtitleLines?: number;
  icon?: IconName;
  /** The colour of `icon`. */
  tone?: ToneName;
  titleTone?: ForegroundTone;
};

type Props = RowLabelProps & {
  /** Values and badges. They move below the title when the row is too narrow. */
  children?: ReactNode;
  /** A fixed-size chevron, switch or check mark that stays at the right edge. */
  indicator?: ReactNode;
};

/** The layout that every kind of row shares. */
export function RowContent({
  title,
  subtitle,
  maxSubtitleLines,
  icon,
  tone,
  titleTone,
  children,
  indicator,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.row}>
      {icon && !isCompact && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View
          style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          <AppText variant="bodyStrong" tone={titleTone}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="caption"
              tone="muted"
              numberOfLines={maxSubtitleLines}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {indicator}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 9,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 4,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
