export function PrescriptionsSettingsRow(): null {
  return null;
}
