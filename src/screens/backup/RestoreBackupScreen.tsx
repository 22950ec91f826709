import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { BackupPreview } from '../../components/backup/BackupPreview';
import { ProgressScreen } from '../../components/backup/ProgressScreen';
import { QuarantineButton } from '../../components/backup/QuarantineButton';
import { RestoreFailure } from '../../components/backup/RestoreFailure';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { useRestoreFlow } from '../../hooks/backup/useRestoreFlow';
import { useLocalization } from '../../hooks/useLocalization';
import { useOptionalProfile } from '../../hooks/useProfile';
import { isCorruptionError } from '../../storage/isCorruptionError';
import { setSelectedDate } from '../../store/selectedDate.slice';
import type { RootScreenProps } from '../../types/navigation.type';

export function RestoreBackupScreen({
  navigation,
}: RootScreenProps<'RestoreBackup'>): ReactElement {
  const { t } = useLocalization();
  const dispatch = useDispatch();
  const profile = useOptionalProfile();
  const {
    state,
    percentage,
    isChoosing,
    isRestoring,
    chooseFile,
    restoreBackup,
  } = useRestoreFlow(openToday);
  const title = t('backup.restore.title');

  function openToday(): void {
    dispatch(setSelectedDate(null));
    // Before setup, the restored profile opens Today by itself.
    if (profile) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }

  if (isRestoring || state.status === 'checking') {
    const task = isRestoring ? 'restoring' : 'checking';
    return <ProgressScreen title={title} task={task} percentage={percentage} />;
  }

  const chooseButton = (
    <Button
      variant={state.status === 'prepared' ? 'secondary' : 'primary'}
      label={t(
        state.status === 'prepared'
          ? 'backup.restore.chooseAnotherFile'
          : 'backup.restore.chooseFile',
      )}
      isBusy={isChoosing}
      onPress={chooseFile}
    />
  );

  if (state.status === 'prepared') {
    const { preparedRestore, currentContents: contents } = state;
    const footer = (
      <>
        <Button
          variant={profile ? 'danger' : 'primary'}
          label={t('backup.restore.confirm')}
          isDisabled={isChoosing}
          onPress={() => restoreBackup(preparedRestore)}
        />
        {chooseButton}
      </>
    );
    return (
      <StackScreen title={title} footer={footer}>
        <BackupPreview
          summary={preparedRestore.summary}
          currentDiary={profile && { alias: profile.alias, contents }}
        />
      </StackScreen>
    );
  }

  if (state.status === 'failed') {
    const footer = (
      <>
        {isCorruptionError(state.error) && <QuarantineButton />}
        {chooseButton}
      </>
    );
    return (
      <StackScreen title={title} footer={footer}>
        <RestoreFailure error={state.error} />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={title} footer={chooseButton}>
      <EmptyState
        icon="backup-restore"
        title={t('backup.restore.introTitle')}
        message={t('backup.restore.introMessage')}
      />
    </StackScreen>
  );
}
