export function ParametersSettingsRow(): null {
  return null;
}
