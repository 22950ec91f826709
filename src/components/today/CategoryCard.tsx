import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Appearance } from '../../constants/appearance';
import { CARD_PADDING, spacing } from '../../constants/layout';
import type { ForegroundTone } from '../../hooks/useForegroundColor';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { Touchable } from '../Touchable';

/** Below this width for the icon and texts, the buttons move to their own line. */
const MIN_SUMMARY_WIDTH = 136;

type Props = Appearance & {
  caption: string;
  value: string;
  /** Replaces `value` for screen readers. */
  valueAccessibilityLabel?: string;
  valueTone?: ForegroundTone;
  isHighlighted?: boolean;
  /** Called for a press anywhere on the card, except on another control. */
  onPress(): void;
  /** Defaults to `caption`, `value` and the text of the static content beside them. */
  accessibilityLabel?: string;
  /** Static content below `value`. */
  detail?: ReactNode;
  /** Static content to the right of the texts. */
  badge?: ReactNode;
  /** `CardButton`s at the right edge. */
  buttons?: ReactNode;
  /** Full-width content below the row. It can hold controls. */
  footer?: ReactNode;
};

export function CategoryCard({
  icon,
  tone,
  caption,
  value,
  valueAccessibilityLabel,
  valueTone,
  isHighlighted,
  onPress,
  accessibilityLabel,
  detail,
  badge,
  buttons,
  footer,
}: Props): ReactElement {
  const flexBasis = MIN_SUMMARY_WIDTH * useWindowDimensions().fontScale;
  const isCompact = useIsCompactLayout();
  return (
    // Extends the touch target to the whole card. Screen readers use the Touchable inside.
    <Pressable accessible={false} tabIndex={-1} onPress={() => onPress()}>
      <Card
        isHighlighted={isHighlighted}
        style={[styles.card, isCompact && styles.compactCard]}
      >
        <View style={styles.row}>
          <Touchable
            accessibilityLabel={accessibilityLabel}
            onPress={onPress}
            style={[styles.summary, { flexBasis }]}
          >
            {!isCompact && <IconBadge icon={icon} tone={tone} />}
            <View style={styles.body}>
              <View style={styles.texts}>
                <AppText variant="caption" tone="muted">
                  {caption}
                </AppText>
                <AppText
                  variant="value"
                  tone={valueTone}
                  accessibilityLabel={valueAccessibilityLabel}
                >
                  {value}
                </AppText>
                {detail}
              </View>
              {badge}
            </View>
          </Touchable>
          {!!buttons && (
            <View style={[styles.buttons, isCompact && styles.compactButtons]}>
              {buttons}
            </View>
          )}
        </View>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Card>
    </Pressable>
  );
}

const wrappingRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
} as const;

const styles = StyleSheet.create({
  card: { gap: 3, padding: spacing.xs, paddingLeft: CARD_PADDING },
  compactCard: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { ...wrappingRow, justifyContent: 'flex-end', rowGap: spacing.xs },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: spacing.xs,
  },
  body: { ...wrappingRow, flex: 1, columnGap: spacing.xs, rowGap: 4 },
  texts: { flexGrow: 1, flexShrink: 1 },
  buttons: { ...wrappingRow, flexShrink: 1, gap: 8 },
  compactButtons: { width: '100%', paddingRight: spacing.xs },
  footer: { gap: spacing.xs, paddingRight: spacing.xs },
});
