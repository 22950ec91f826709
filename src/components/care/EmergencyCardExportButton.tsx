import { type ReactElement, useState } from 'react';
import {
  type ExportFileLoader,
  useFileExport,
} from '../../hooks/useFileExport';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ExportButtons } from '../ExportButtons';
import { Sheet } from '../Sheet';

type Props = { loadFile: ExportFileLoader };

/** Offers to save or share the card's PDF. */
export function EmergencyCardExportButton({ loadFile }: Props): ReactElement {
  const { t } = useLocalization();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const fileExport = useFileExport(loadFile);

  return (
    <>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('care.emergency.pdfTitle')}
        isBusy={fileExport.isSaving || fileExport.isSharing}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('care.emergency.pdfTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        {closeAndRun => (
          <>
            <AppText tone="muted">{t('care.emergency.pdfMessage')}</AppText>
            <ExportButtons
              onSave={() => closeAndRun(fileExport.onSave)}
              onShare={() => closeAndRun(fileExport.onShare)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
