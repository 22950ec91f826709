import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { Toast } from './Toast';

export type ScreenBodyProps = {
  /** The main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  onFooterLayout?: ViewProps['onLayout'];
  /** Pass false when the child scrolls by itself, and give that child `screenStyles.content`. */
  isScrollable?: boolean;
  children?: ReactNode;
};

type Props = ScreenBodyProps & {
  header?: ReactNode;
  extendsUnderStatusBar?: boolean;
  /** The toast moves to the top of the body rather than cover this view. */
  toastAvoidedViewRef?: RefObject<View | null>;
};

/** The frame of every screen: safe areas, header, body, toast and footer. */
export function Screen({
  header,
  extendsUnderStatusBar = false,
  toastAvoidedViewRef,
  footer,
  onFooterLayout,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const bodyRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: extendsUnderStatusBar ? 0 : Math.max(insets.top, spacing.sm),
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      <View ref={bodyRef} style={styles.body}>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenStyles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {isAboveTabBar && <View style={styles.headerGap} />}
        {isInNavigator && (
          <Toast
            containerRef={bodyRef}
            avoidedViewRef={toastAvoidedViewRef}
            bottomOffset={isAboveTabBar ? spacing.lg : spacing.xs}
          />
        )}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={onFooterLayout}
            style={[styles.footer, isAboveTabBar && styles.footerAboveTabBar]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
  },
  headerTitle: { flex: 1 },
});

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  // A tab's header has no divider. This overlay keeps scrolled content away from it and adds no height.
  headerGap: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: spacing.xs,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  footerAboveTabBar: { paddingBottom: spacing.lg },
}));
