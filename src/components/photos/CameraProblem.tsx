import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

type Props = {
  problem: 'denied' | 'unavailable' | 'failed';
  onOpenSettings(): void;
  onRetry(): void;
  onImport(): void;
};

export function CameraProblem({
  problem,
  onOpenSettings,
  onRetry,
  onImport,
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      icon="camera-off-outline"
      tone="amber"
      title={t(`photos.camera.${problem}.title`)}
      message={t(`photos.camera.${problem}.message`)}
    >
      {problem === 'denied' && (
        <Button label={t('common.openSettings')} onPress={onOpenSettings} />
      )}
      {problem === 'failed' && (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        variant={problem === 'unavailable' ? 'primary' : 'secondary'}
        label={t('photos.importPhoto')}
        onPress={onImport}
      />
    </EmptyState>
  );
}
