import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MIN_TOUCH_TARGET, radii, spacing } from '../constants/layout';
import { darkTheme, lightTheme } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useLocalization } from '../hooks/useLocalization';
import { createThemedStyles } from '../hooks/useTheme';
import { type ToastLayout, useToastEdge } from '../hooks/useToastEdge';
import { useAppSelector } from '../store/store';
import { setToast } from '../store/toast.slice';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { SummaryCard } from './SummaryCard';

const MIN_MESSAGE_WIDTH = 140;

type Props = ToastLayout;

/** Each screen positions one above its footer or the tab bar. Only the focused screen's is shown. */
export function Toast(layout: Props): ReactElement | null {
  const { t } = useLocalization();
  const styles = useStyles();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector(state => state.toast.current);
  const isCompact = useIsCompactLayout();
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  const toastRef = useRef<View>(null);
  const edge = useToastEdge(isFocused ? toast : null, toastRef, layout);
  const undoAction = useAction(
    async () => {
      await toast?.undo?.();
      return { message: t('common.undone') };
    },
    {
      // The undo function may hold the only copy of a deleted record, so it stays on offer.
      onError: () =>
        dispatch(
          setToast({
            message: t('common.errors.actionFailed'),
            isError: true,
            undo: toast?.undo,
          }),
        ),
    },
  );

  if (!toast || !isFocused) {
    return null;
  }
  return (
    <SummaryCard
      ref={toastRef}
      style={[
        styles.toast,
        !toast.undo && styles.passive,
        edge === 'top' ? styles.atTop : { bottom: layout.bottomOffset },
      ]}
    >
      {toast.isError && !isCompact && (
        <Icon name="alert-circle-outline" tone="danger" />
      )}
      <AppText
        role={toast.isError ? 'alert' : 'status'}
        suppressHighlighting
        onPress={() => dispatch(setToast(null))}
        style={[styles.message, { flexBasis }]}
      >
        {toast.message}
      </AppText>
      {toast.undo && (
        <Button
          variant="text"
          label={t('common.undo')}
          onPress={undoAction.run}
        />
      )}
    </SummaryCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: 0,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: darkTheme.colors.handle,
    backgroundColor: colors.toast,
    boxShadow: lightTheme.shadows.raised,
  },
  atTop: { top: 2 },
  // Without a button, touches pass through to the content underneath.
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, paddingVertical: 13 },
}));
