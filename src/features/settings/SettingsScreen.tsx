// TODO: implement.
export function SettingsScreen(): null {
  return null;
}
