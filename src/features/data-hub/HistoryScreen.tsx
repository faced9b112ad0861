// TODO: implement.
export function HistoryScreen(): null {
  return null;
}
