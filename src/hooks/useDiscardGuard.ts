import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './useConfirmation';
import { useLocalization } from './useLocalization';

/** Leaves without the question. `navigate` defaults to going back. */
export type LeaveForm = (navigate?: () => void) => void;

/** While `isActive`, asks before the header button, Android's back button or the iOS swipe removes the screen. */
export function useDiscardGuard(isActive: boolean): LeaveForm {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const route = useRoute();
  const requestConfirmation = useConfirmation();
  const isLeavingRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isActive, async ({ data }) => {
    const canLeave = isLeavingRef.current || (await confirmDiscard());
    // A slow save can close the screen while the question is open.
    const isOpen = navigation
      .getState()
      ?.routes.some(({ key }) => key === route.key);
    if (canLeave && isOpen) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    if (navigation.isFocused()) {
      isLeavingRef.current = true;
      navigate();
      isLeavingRef.current = false;
    }
  };
}
