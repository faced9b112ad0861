// TODO: implement.
export function AppIconScreen(): null {
  return null;
}
