// TODO: implement.
export function ShortlistScreen(): null {
  return null;
}
