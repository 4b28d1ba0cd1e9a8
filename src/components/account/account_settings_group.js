export function AccountSettingsGroup() {
  return null;
}
