import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../constants/layout';
import { useDragToDismiss } from '../hooks/useDragToDismiss';
import { useLocalization } from '../hooks/useLocalization';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  title?: string;
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
};

/** The visible part of `Sheet`. It mounts each time the sheet opens. */
export function SheetPanel({
  title,
  footer,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragOffset, dragHandlers } = useDragToDismiss(onClose);
  const safeAreaStyle = {
    paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.md),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={styles.fill}
    >
      <Touchable
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={[styles.dismissArea, { marginTop: insets.top }]}
      />
      <Animated.View
        style={[styles.panel, { transform: [{ translateY: dragOffset }] }]}
      >
        <View {...dragHandlers} style={styles.header}>
          <View style={styles.handle} />
          {!!title && (
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          )}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && safeAreaStyle]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, safeAreaStyle]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  dismissArea: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.handle,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
}));
