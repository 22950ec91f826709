import { useState, type ReactElement } from 'react';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { quarantineDiary } from '../../services/quarantine';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Also appears after a failed start, where there are no services and no toast. */
export function QuarantineButton(): ReactElement {
  const { t } = useLocalization();
  const dependencies = useDependencies();
  const requestConfirmation = useConfirmation();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function confirmAndQuarantine(): Promise<void> {
    setStatus('running');
    const isConfirmed = await requestConfirmation({
      title: t('backup.quarantine.confirmTitle'),
      message: t('backup.quarantine.confirmMessage'),
      confirmLabel: t('backup.quarantine.confirm'),
    });
    if (isConfirmed) {
      await quarantineDiary(dependencies).catch(() => setStatus('failed'));
    } else {
      setStatus('idle');
    }
  }

  return (
    <>
      {status === 'failed' && (
        <Banner
          variant="danger"
          title={t('backup.quarantine.failed')}
          message={t('backup.problems.unexpected')}
        />
      )}
      <Button
        variant="secondary"
        label={t('backup.quarantine.start')}
        isBusy={status === 'running'}
        onPress={confirmAndQuarantine}
      />
    </>
  );
}
