// TODO: implement.
export function ProgressScreen(): null {
  return null;
}
