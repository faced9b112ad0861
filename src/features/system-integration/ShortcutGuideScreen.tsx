// TODO: implement.
export function ShortcutGuideScreen(): null {
  return null;
}
