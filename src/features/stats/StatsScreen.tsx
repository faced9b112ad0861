// TODO: implement.
export function StatsScreen(): null {
  return null;
}
