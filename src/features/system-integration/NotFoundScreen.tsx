// TODO: implement.
export function NotFoundScreen(): null {
  return null;
}
