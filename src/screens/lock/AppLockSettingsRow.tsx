export function AppLockSettingsRow(): null {
  return null;
}
