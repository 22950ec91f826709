import type { ExportFile } from '../types/files.type';
import { useAction } from './useAction';
import { useDependencies } from './useDependencies';
import { useLocalization } from './useLocalization';

export type ExportFileLoader = () => Promise<ExportFile>;

type FileExport = {
  onShare(): void;
  onSave(): void;
  isSharing: boolean;
  isSaving: boolean;
};

/** Opens the system's share sheet or save dialog, with an error toast on failure. */
export function useFileExport(loadFile: ExportFileLoader): FileExport {
  const { t } = useLocalization();
  const { sharing } = useDependencies();

  // No toast, because the share sheet does not report whether the file was delivered.
  const shareAction = useAction(async () =>
    sharing.shareFile(await loadFile()),
  );
  const saveAction = useAction(async () => {
    const result = await sharing.saveFile(await loadFile());
    return result === 'saved' && { message: t('common.saved') };
  });

  return {
    onShare: shareAction.run,
    onSave: saveAction.run,
    isSharing: shareAction.isRunning,
    isSaving: saveAction.isRunning,
  };
}
