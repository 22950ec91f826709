import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLocalization } from '../useLocalization';
import { useToast } from '../useToast';

/** The header button and Android's back button send the first, and the iOS swipe the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Keeps the user on the screen while `isActive`. The screen can still navigate by itself. */
export function useBackGuard(isActive: boolean): void {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showToast = useToast();

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      showToast({ message: t('backup.pleaseWait') });
    } else {
      navigation.dispatch(action);
    }
  });
}
