import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, spacing } from '../constants/layout';
import { Icon } from './Icon';
import { RowContent, type RowLabelProps } from './RowContent';
import { Touchable } from './Touchable';

type Props = RowLabelProps & {
  isInitiallyExpanded?: boolean;
  /** Expands the row, so that the error of a field inside it is visible. */
  hasError?: boolean;
  children: ReactNode;
};

/** A row of a `ListCard` that expands to show more fields. */
export function CollapsibleRow({
  isInitiallyExpanded = false,
  hasError = false,
  children,
  ...labelProps
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  // Stored in state, so that the row stays open while the user corrects the field.
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <View>
      <Touchable
        accessibilityLabel={undefined}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          {...labelProps}
          indicator={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              tone="muted"
            />
          }
        />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: CARD_PADDING },
});
