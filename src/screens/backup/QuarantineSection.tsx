import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import {
  hasQuarantinedFiles,
  saveQuarantinedFiles,
} from '../../services/quarantine';

export function QuarantineSection(): ReactNode {
  const { t } = useLocalization();
  const dependencies = useDependencies();
  const { data: hasFiles } = useServiceQuery(['hasQuarantinedFiles'], () =>
    hasQuarantinedFiles(dependencies.fileSystem),
  );
  const saveAction = useAction(async () => {
    const status = await saveQuarantinedFiles(dependencies);
    return status === 'saved' && { message: t('backup.quarantine.saved') };
  });

  if (!hasFiles) {
    return null;
  }
  return (
    <Banner
      variant="info"
      icon="archive-alert-outline"
      title={t('backup.quarantine.keptTitle')}
      message={t('backup.quarantine.keptMessage')}
      action={{
        label: t('backup.quarantine.save'),
        isBusy: saveAction.isRunning,
        onPress: saveAction.run,
      }}
    />
  );
}
