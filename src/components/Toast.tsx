import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { MIN_TOUCH_TARGET, radii, spacing } from '../constants/layout';
import { darkTheme, lightTheme } from '../constants/theme';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { useAction } from '../hooks/useAction';
import { useLocalization } from '../hooks/useLocalization';
import { createThemedStyles } from '../hooks/useTheme';
import { type ToastLayout, useToastEdge } from '../hooks/useToastEdge';
import { useAppSelector } from '../store/store';
import { setToast } from '../store/toast.slice';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { SummaryCard } from './SummaryCard';

type Props = ToastLayout;

/** Each screen positions one above its footer or the tab bar. Only the focused screen's is shown. */
export function Toast(layout: Props): ReactElement | null {
  const { t } = useLocalization();
  const styles = useStyles();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector(state => state.toast.current);
  const edge = useToastEdge(isFocused ? toast : null, layout);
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
      style={[
        styles.toast,
        !toast.undo && styles.passive,
        edge === 'top' ? styles.atTop : { bottom: layout.bottomOffset },
      ]}
    >
      {toast.isError && <Icon name="alert-circle-outline" tone="danger" />}
      <AppText
        role={toast.isError ? 'alert' : 'status'}
        suppressHighlighting
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => dispatch(setToast(null))}
        style={styles.message}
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
  message: { flexGrow: 1, flexBasis: 160, paddingVertical: 13 },
}));
