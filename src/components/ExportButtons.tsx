import type { ReactElement } from 'react';
import { useLocalization } from '../hooks/useLocalization';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

type Props = {
  onSave(): void;
  onShare(): void;
  isSaving?: boolean;
  isSharing?: boolean;
};

export function ExportButtons({
  onSave,
  onShare,
  isSaving,
  isSharing,
}: Props): ReactElement {
  const { t } = useLocalization();

  return (
    <ButtonRow>
      <Button
        label={t('common.save')}
        icon="tray-arrow-down"
        variant="secondary"
        isBusy={isSaving}
        isDisabled={isSharing}
        onPress={onSave}
      />
      <Button
        label={t('common.share')}
        icon="share-variant-outline"
        isBusy={isSharing}
        isDisabled={isSaving}
        onPress={onShare}
      />
    </ButtonRow>
  );
}
