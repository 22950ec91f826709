import { useDispatch } from 'react-redux';
import { setSelectedDate } from '../../store/selectedDate.slice';
import { useAction } from '../useAction';
import { useConfirmation } from '../useConfirmation';
import { useLocalization } from '../useLocalization';
import { useProfile } from '../useProfile';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useBackGuard } from './useBackGuard';

type DataErasure = { confirmAndErase(): Promise<void>; isErasing: boolean };

export function useEraseData(): DataErasure {
  const { t } = useLocalization();
  const { alias } = useProfile();
  const { erase, preferences } = useServices();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const eraseAction = useAction(
    async () => {
      await erase.eraseAllData();
      dispatch(setSelectedDate(null));
      // Erasing resets the language, so `t` may be out of date.
      return {
        message: preferences.getLocalization().t('backup.erase.erased'),
      };
    },
    {
      onError: () =>
        showToast({ message: t('backup.erase.failed'), isError: true }),
    },
  );
  useBackGuard(eraseAction.isRunning);

  async function confirmAndErase(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backup.erase.confirmTitle', { alias }),
      message: t('backup.erase.confirmMessage'),
      confirmLabel: t('backup.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      eraseAction.run();
    }
  }

  return { confirmAndErase, isErasing: eraseAction.isRunning };
}
