// TODO: implement.
export function NamingScreen(): null {
  return null;
}
