// TODO: implement.
export function RoundScreen(): null {
  return null;
}
