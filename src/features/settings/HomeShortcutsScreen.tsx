// TODO: implement.
export function HomeShortcutsScreen(): null {
  return null;
}
