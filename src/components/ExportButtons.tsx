import type { ReactElement } from 'react';
import { type ExportFileLoader, useFileExport } from '../hooks/useFileExport';
import { useLocalization } from '../hooks/useLocalization';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

type Props = { loadFile: ExportFileLoader };

/** Save and Share, for a screen's footer. Inside a sheet, use `useFileExport` with `closeAndRun`. */
export function ExportButtons({ loadFile }: Props): ReactElement {
  const { t } = useLocalization();
  const { saveFile, shareFile, isSaving, isSharing } = useFileExport();

  return (
    <ButtonRow>
      <Button
        label={t('common.save')}
        icon="tray-arrow-down"
        variant="secondary"
        isBusy={isSaving}
        isDisabled={isSharing}
        onPress={() => saveFile(loadFile)}
      />
      <Button
        label={t('common.share')}
        icon="share-variant-outline"
        isBusy={isSharing}
        isDisabled={isSaving}
        onPress={() => shareFile(loadFile)}
      />
    </ButtonRow>
  );
}
