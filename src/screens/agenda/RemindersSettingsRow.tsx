export function RemindersSettingsRow(): null {
  return null;
}
