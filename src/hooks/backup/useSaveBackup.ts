import { useState } from 'react';
import { formatBackupError } from '../../i18n/text/backupText';
import { useAction } from '../useAction';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useBackGuard } from './useBackGuard';
import { useProgress } from './useProgress';

type Notice = { variant: 'danger' | 'warning'; title: string; message: string };

type BackupSaving = {
  saveBackup(): void;
  isSaving: boolean;
  percentage: number;
  /** Set when the last attempt failed or left photos out. */
  notice: Notice | null;
};

export function useSaveBackup(): BackupSaving {
  const localization = useLocalization();
  const { t } = localization;
  const { backup } = useServices();
  const [percentage, setProgress] = useProgress();
  const [notice, setNotice] = useState<Notice | null>(null);

  function showFailure(error: unknown): void {
    setNotice({
      variant: 'danger',
      title: t('backup.saveFailed'),
      message: formatBackupError(error, localization),
    });
  }

  function showMissingPhotos(count: number): void {
    setNotice({
      variant: 'warning',
      title: t('backup.incomplete.title', { count }),
      message: t('backup.incomplete.message', { count }),
    });
  }

  const { run, isRunning } = useAction(
    async () => {
      setNotice(null);
      setProgress(0);
      const { status, missingPhotoCount } =
        await backup.saveBackup(setProgress);
      if (status === 'cancelled') {
        return false;
      }
      if (missingPhotoCount > 0) {
        showMissingPhotos(missingPhotoCount);
      }
      return { message: t('backup.saved') };
    },
    { onError: showFailure },
  );
  useBackGuard(isRunning);

  return { saveBackup: run, isSaving: isRunning, percentage, notice };
}
