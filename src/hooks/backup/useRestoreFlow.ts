import { useEffect, useState } from 'react';
import type { DiaryContents } from '../../domain/backup/diaryContents';
import type { PreparedRestore } from '../../services/restore.service';
import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useBackGuard } from './useBackGuard';
import { useProgress } from './useProgress';

type RestoreState =
  | { status: 'idle' | 'checking' }
  | {
      status: 'prepared';
      preparedRestore: PreparedRestore;
      currentContents: DiaryContents;
    }
  | { status: 'failed'; error: unknown };

type RestoreFlow = {
  state: RestoreState;
  percentage: number;
  /** Also true while the system copies the chosen file, which may be a download. */
  isChoosing: boolean;
  isRestoring: boolean;
  chooseFile(): void;
  restoreBackup(preparedRestore: PreparedRestore): void;
};

export function useRestoreFlow(onRestored: () => void): RestoreFlow {
  const { t } = useLocalization();
  const { documentPicker } = useDependencies();
  const { backup, restore, preferences } = useServices();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  const [percentage, setProgress] = useProgress();

  function showFailure(error: unknown): void {
    setState({ status: 'failed', error });
  }

  const chooseAction = useAction(
    async () => {
      // First, because only `prepareRestore` deletes the picked copy after a failure.
      const currentContents = await backup.getDiaryContents();
      const path = await documentPicker.pickDocument();
      if (path === null) {
        return false;
      }
      setProgress(0);
      setState({ status: 'checking' });
      const preparedRestore = await restore.prepareRestore(path, setProgress);
      setState({ status: 'prepared', preparedRestore, currentContents });
    },
    { onError: showFailure },
  );

  const restoreAction = useAction(
    async (preparedRestore: PreparedRestore) => {
      setProgress(0);
      await preparedRestore.replaceDiary(setProgress);
      onRestored();
      const hasLostAppLock =
        preparedRestore.summary.isAppLockEnabled &&
        !preferences.getPreferences().isAppLockEnabled;
      return hasLostAppLock
        ? { message: t('backup.restore.restoredWithoutLock'), isError: true }
        : { message: t('backup.restore.restored') };
    },
    { onError: showFailure },
  );

  useBackGuard(chooseAction.isRunning || restoreAction.isRunning);

  // Choosing another file or leaving the screen deletes the staged copy.
  useEffect(() => {
    if (state.status === 'prepared') {
      return () => void state.preparedRestore.discardFiles();
    }
  }, [state]);

  return {
    state,
    percentage,
    isChoosing: chooseAction.isRunning,
    isRestoring: restoreAction.isRunning,
    chooseFile: chooseAction.run,
    restoreBackup: restoreAction.run,
  };
}
