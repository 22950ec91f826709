export function BackupSettingsRow(): null {
  return null;
}
