export type BackupParamList = {
  Backup: undefined;
  RestoreBackup: undefined;
  EraseData: undefined;
};
